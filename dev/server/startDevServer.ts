import path from 'node:path';

import express, { type RequestHandler } from 'express';

import { createFakeAirwallex } from '@/dev/airwallex/createFakeAirwallex';
import type { FakeIntent } from '@/dev/airwallex/resources';
import { getFunctionsUrl, PORTS } from '@/dev/common/addresses';
import { startHttpServer } from '@/dev/common/httpServer';
import { HOUR_MS, SECOND_MS } from '@/domain/common/time';
import { systemClock } from '@/functions/src/services/systemClock';

import { createInboxRouter } from './inboxRouter';
import { runJobGroup } from './jobs';
import { repeatTask } from './repeatTask';
import { startSmsGateway } from './smsGateway';

const WEBHOOK_INTERVAL_MS = 100;
const REFUND_INTERVAL_MS = 3 * SECOND_MS;
const FREQUENT_JOB_INTERVAL_MS = 30 * SECOND_MS;

/** The browser preview is served from Metro's origin. */
const allowCrossOrigin: RequestHandler = (request, response, next) => {
  response.set({ 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};

/** Starts the inbox, the fake Airwallex, the SMS gateway and the timers. Returns their stop function. */
export async function startDevServer(
  listenHost: string,
  seedIntents: FakeIntent[],
): Promise<() => Promise<void>> {
  const smsGateway = await startSmsGateway(PORTS.smtp);
  const airwallex = createFakeAirwallex({ clock: systemClock });
  airwallex.intents.push(...seedIntents);
  const app = express()
    .use(allowCrossOrigin)
    .use('/images', express.static(path.resolve('dev/seed/images'), { maxAge: HOUR_MS }))
    .use(createInboxRouter(smsGateway.messages))
    .use(airwallex.router);
  const httpServer = await startHttpServer(app, { host: listenHost, port: PORTS.devServer });

  const webhookUrl = `${getFunctionsUrl()}/airwallexWebhook`;
  const taskStoppers = [
    repeatTask(() => airwallex.sendDueEvents(webhookUrl), WEBHOOK_INTERVAL_MS),
    repeatTask(async () => airwallex.processRefunds(), REFUND_INTERVAL_MS),
    repeatTask(() => runJobGroup('frequent'), FREQUENT_JOB_INTERVAL_MS),
    repeatTask(() => runJobGroup('daily'), HOUR_MS),
  ];

  return async () => {
    for (const stopTask of taskStoppers) stopTask();
    await Promise.all([httpServer.stop(), smsGateway.stop()]);
  };
}
