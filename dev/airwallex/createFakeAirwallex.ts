import path from 'node:path';

import express, { Router, type ErrorRequestHandler } from 'express';
import { object, string, ValidationError } from 'yup';

import type { Clock } from '@/functions/src/services/types';

import { createAccessTokens } from './accessTokens';
import { createApiRouter } from './apiRouter';
import { createFaults } from './faults';
import { ATTEMPT_OUTCOMES, createIntentStore, type IntentStore } from './intents';
import { createRefundStore, type RefundStore } from './refunds';
import { generateId, RefusalError } from './resources';
import { createWebhookQueue } from './webhookQueue';

interface FakeAirwallexOptions {
  clock: Clock;
  /** How long a request with a timeout fault hangs before its connection is closed. */
  hangDurationMs?: number;
}

const attemptSchema = object({ outcome: string().required().oneOf(ATTEMPT_OUTCOMES) }).required();

const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  const isMalformed = ValidationError.isError(error) || error.type === 'entity.parse.failed';
  const refusal = isMalformed ? new RefusalError(400, 'validation_error', error.message) : error;
  if (!(refusal instanceof RefusalError)) return next(error);
  const { status, code, message } = refusal;
  response.status(status).json({ code, message, trace_id: generateId('trace') });
};

/** Endpoints that Airwallex does not have: for the fake hosted page, and for tests. */
function createControlRouter(store: IntentStore & RefundStore) {
  return Router()
    .get('/payment-intents', (_request, response) => response.json(store.intents))
    .get('/payment-intents/:id', ({ params }, response) =>
      response.json(store.getIntent(params.id)),
    )
    .post('/payment-intents/:id/attempts', ({ params, body }, response) =>
      response.json(store.submitAttempt(params.id, attemptSchema.validateSync(body).outcome)),
    )
    .get('/refunds', (_request, response) => response.json(store.refunds));
}

/** An in-memory Airwallex account. Serve `router` at the root of an HTTP server. */
export function createFakeAirwallex({ clock, hangDurationMs = 0 }: FakeAirwallexOptions) {
  const faults = createFaults();
  const accessTokens = createAccessTokens(clock);
  const { emitEvent, ...webhookQueue } = createWebhookQueue(clock, faults);
  const intentStore = createIntentStore({ clock, faults, emitEvent });
  const store = { ...intentStore, ...createRefundStore({ clock, faults, emitEvent }, intentStore) };

  const router = Router()
    .use('/airwallex', express.static(path.join(__dirname, 'public')))
    .use('/api', express.json())
    .use('/api/v1', createApiRouter({ store, accessTokens, faults, hangDurationMs }))
    .use('/api', createControlRouter(store))
    .use(sendRefusal);

  return { ...store, ...webhookQueue, faults, router, getLoginCount: accessTokens.getLoginCount };
}
