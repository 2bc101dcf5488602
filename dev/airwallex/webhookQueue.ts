import { createHmac } from 'node:crypto';

import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { Clock } from '@/functions/src/services/types';

import { FAKE_CREDENTIALS } from './config';
import type { Faults } from './faults';
import { formatTimestamp, generateId } from './resources';

/** Longer than the 15-minute payment timeout. */
export const LATE_WEBHOOK_DELAY_MS = 20 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

interface QueuedEvent {
  name: string;
  body: string;
  dueAt: Date;
  isWronglySigned: boolean;
  /** Sent after the events that were emitted later. */
  isReordered: boolean;
}

export interface WebhookDelivery {
  name: string;
  /** Undefined if the endpoint was unreachable. */
  status?: number;
}

export function signWebhook(body: string, sentAt: Date, secret = FAKE_CREDENTIALS.webhookSecret) {
  const timestamp = String(sentAt.getTime());
  return {
    'x-timestamp': timestamp,
    'x-signature': createHmac('sha256', secret).update(`${timestamp}${body}`).digest('hex'),
  };
}

export function createWebhookQueue(clock: Clock, faults: Faults) {
  let queuedEvents: QueuedEvent[] = [];

  function emitEvent(name: string, object: { amount: number }): void {
    if (faults.consume('webhookLost', name)) return;
    const amount = faults.consume('webhookWrongAmount', name) ? object.amount + 1 : object.amount;
    const delayMs = faults.consume('webhookLate', name) ? LATE_WEBHOOK_DELAY_MS : 0;
    const event = {
      name,
      body: JSON.stringify({
        id: generateId('evt'),
        name,
        account_id: 'acct_fake',
        created_at: formatTimestamp(clock.now()),
        version: '2026-08-21',
        data: { object: { ...object, amount, client_secret: undefined } },
      }),
      dueAt: addMilliseconds(clock.now(), delayMs),
      isWronglySigned: faults.consume('webhookWrongSignature', name),
      isReordered: faults.consume('webhookReordered', name),
    };
    queuedEvents.push(event);
    if (faults.consume('webhookDuplicated', name)) queuedEvents.push(event);
  }

  async function postEvent(url: string, { body, isWronglySigned }: QueuedEvent) {
    const signature = signWebhook(body, clock.now(), isWronglySigned ? 'wrong-secret' : undefined);
    const headers = { ...signature, 'content-type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body });
    await response.text();
    return response.status;
  }

  /** Posts the due events to `url`. One that is not answered with 200 is due again in a minute. */
  async function sendDueEvents(url: string): Promise<WebhookDelivery[]> {
    const now = clock.now();
    const dueEvents = queuedEvents
      .filter(({ dueAt }) => dueAt <= now)
      .sort((first, second) => Number(first.isReordered) - Number(second.isReordered));
    queuedEvents = queuedEvents.filter(({ dueAt }) => dueAt > now);

    const deliveries: WebhookDelivery[] = [];
    for (const event of dueEvents) {
      const status = await postEvent(url, event).catch(() => undefined);
      deliveries.push({ name: event.name, status });
      if (status !== 200 && !event.isWronglySigned) {
        queuedEvents.push({ ...event, dueAt: addMilliseconds(now, RETRY_DELAY_MS) });
      }
    }
    return deliveries;
  }

  return {
    emitEvent,
    sendDueEvents,
    getQueuedEventCount: () => queuedEvents.length,
    discardQueuedEvents(): void {
      queuedEvents = [];
    },
  };
}
