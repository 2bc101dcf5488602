import { Router, type Request, type RequestHandler } from 'express';

import type { AccessTokens } from './accessTokens';
import type { ApiOperation, Faults } from './faults';
import type { IntentStore } from './intents';
import { getPage } from './listing';
import type { RefundStore } from './refunds';
import { cancelIntentSchema, createIntentSchema, createRefundSchema } from './requestSchemas';
import { RefusalError } from './resources';

type ApiRequest = Request<{ id: string }>;

interface ApiDependencies {
  store: IntentStore & RefundStore;
  accessTokens: AccessTokens;
  faults: Faults;
  hangDurationMs: number;
}

/** The endpoints under `/api/v1`. */
export function createApiRouter({ store, accessTokens, faults, hangDurationMs }: ApiDependencies) {
  function admitRequest(operation: ApiOperation, request: ApiRequest): void {
    if (faults.consume('expiredToken', operation)) accessTokens.expireTokens();
    accessTokens.assertAuthorized(request.get('authorization'));
    if (faults.consume('tooManyRequests', operation)) {
      throw new RefusalError(429, 'too_many_requests', 'The rate limit was exceeded');
    }
    if (faults.consume('serverError', operation)) {
      throw new RefusalError(500, 'internal_error', 'An internal error occurred');
    }
  }

  function withholdResponse({ socket }: ApiRequest): void {
    setTimeout(() => socket.destroy(), hangDurationMs).unref();
  }

  function createHandler(
    operation: ApiOperation,
    act: (request: ApiRequest) => object,
  ): RequestHandler<{ id: string }> {
    return (request, response) => {
      admitRequest(operation, request);
      if (faults.consume('timeoutBeforeAction', operation)) return withholdResponse(request);
      const result = act(request);
      if (faults.consume('timeoutAfterAction', operation)) return withholdResponse(request);
      if (request.method === 'POST' && faults.consume('duplicateRequest', operation)) {
        throw new RefusalError(400, 'duplicate_request', 'The request was received twice');
      }
      response.status(operation.startsWith('create') ? 201 : 200).json(result);
    };
  }

  return Router()
    .post('/authentication/login', (request, response) => {
      const session = accessTokens.logIn(request.get('x-client-id'), request.get('x-api-key'));
      response.status(201).json(session);
    })
    .post(
      '/pa/payment_intents/create',
      createHandler('createIntent', ({ body }) =>
        store.createIntent(createIntentSchema.validateSync(body)),
      ),
    )
    .post(
      '/pa/payment_intents/:id/cancel',
      createHandler('cancelIntent', ({ body, params }) => {
        cancelIntentSchema.validateSync(body);
        return store.cancelIntent(params.id);
      }),
    )
    .get(
      '/pa/payment_intents/:id',
      createHandler('getIntent', ({ params }) => store.getIntent(params.id)),
    )
    .get(
      '/pa/payment_intents',
      createHandler('listIntents', ({ query }) => getPage(store.intents, query)),
    )
    .post(
      '/pa/refunds/create',
      createHandler('createRefund', ({ body }) =>
        store.createRefund(createRefundSchema.validateSync(body)),
      ),
    )
    .get(
      '/pa/refunds/:id',
      createHandler('getRefund', ({ params }) => store.getRefund(params.id)),
    )
    .get(
      '/pa/refunds',
      createHandler('listRefunds', ({ query }) => getPage(store.refunds, query)),
    )
    .use((request) => {
      throw new RefusalError(404, 'not_found', `No endpoint has the URL ${request.originalUrl}`);
    });
}
