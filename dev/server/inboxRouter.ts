import path from 'node:path';

import express, { Router } from 'express';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { listJobs, runJob } from './jobs';
import type { ReceivedSms } from './smsGateway';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The inbox page and the API that it, the app's fakes and the tests read. */
export function createInboxRouter(smsMessages: ReceivedSms[]) {
  const pushes: RecordedPush[] = [];
  return Router()
    .use(express.static(path.join(__dirname, 'public')))
    .get('/api/logins', (_request, response) => response.json(Object.values(TEST_LOGINS)))
    .get('/api/sms', (_request, response) => response.json(smsMessages))
    .get('/api/pushes', (_request, response) => response.json(pushes))
    .post('/api/pushes', express.json(), (request, response) => {
      pushes.push(...request.body);
      response.sendStatus(204);
    })
    .get('/api/jobs', async (_request, response) => response.json(await listJobs()))
    .post('/api/jobs/:name', async ({ params }, response) =>
      response.sendStatus(await runJob(params.name)),
    );
}
