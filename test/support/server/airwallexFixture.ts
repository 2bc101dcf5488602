import express from 'express';

import { getFakeAirwallexConfig } from '@/dev/airwallex/config';
import { createFakeAirwallex } from '@/dev/airwallex/createFakeAirwallex';
import { startHttpServer } from '@/dev/common/httpServer';
import { HOUR_MS } from '@/domain/common/time';
import type { AirwallexConfig } from '@/functions/src/services/airwallex/config';
import { createAirwallexGateway } from '@/functions/src/services/airwallex/createAirwallexGateway';
import type { WebhookEvent } from '@/functions/src/services/airwallex/types';

import { createTestClock } from './testClock';

/** The real Airwallex client and the fake that it talks to. Needs no emulator. */
export async function startAirwallexFixture() {
  const clock = createTestClock();
  const airwallex = createFakeAirwallex({ clock, hangDurationMs: HOUR_MS });
  const httpApp = express().use(airwallex.router);
  const { url, stop } = await startHttpServer(httpApp);
  const config: AirwallexConfig = getFakeAirwallexConfig(url);
  const gateway = createAirwallexGateway(() => config, clock);

  let receivedEvents: (WebhookEvent | undefined)[] = [];
  httpApp.post('/webhook', express.raw({ type: '*/*' }), (request, response) => {
    const timestamp = request.get('x-timestamp');
    const signature = request.get('x-signature');
    receivedEvents.push(gateway.parseWebhook({ rawBody: request.body, timestamp, signature }));
    response.sendStatus(200);
  });

  function createIntent({ paymentId = 'order-1', amountSen = 1650 } = {}) {
    return gateway.createIntent({ paymentId, amountSen, returnUrl: 'https://example.com/return' });
  }

  return {
    clock,
    airwallex,
    config,
    gateway,
    url,
    stop,
    createIntent,

    /** Returns the ID of an intent that captured RM16.50. */
    async createPaidIntent() {
      return airwallex.submitAttempt((await createIntent()).id, 'succeeded').id;
    },

    /** Delivers the due webhooks, and returns them as the client parsed them. */
    async receiveWebhooks() {
      receivedEvents = [];
      await airwallex.sendDueEvents(`${url}/webhook`);
      return receivedEvents;
    },
  };
}

export type AirwallexFixture = Awaited<ReturnType<typeof startAirwallexFixture>>;
