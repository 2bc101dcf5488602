import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/api';
import { jobs } from '@/functions/src/registry';
import type { ServerServices } from '@/functions/src/services/types';

/**
 * The emulator never fires `onSchedule`, so the dev server calls this endpoint on a timer.
 * GET lists the jobs, and POST with `{ name }` runs one.
 */
export function createJobEndpoint(services: ServerServices) {
  return onRequest({ region: FUNCTIONS_REGION, timeoutSeconds: 540 }, async (request, response) => {
    if (request.method === 'GET') {
      response.json(Object.entries(jobs).map(([name, { schedule }]) => ({ name, schedule })));
      return;
    }
    const job = jobs[request.body.name];
    await job?.run(services);
    response.sendStatus(job ? 204 : 404);
  });
}
