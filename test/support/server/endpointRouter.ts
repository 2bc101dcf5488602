import express, { Router } from 'express';

import { endpoints } from '@/functions/src/registry';
import type { ServerServices } from '@/functions/src/services/types';

/** Serves each HTTPS endpoint at `/<name>`, with `rawBody` set as Cloud Functions sets it. */
export function createEndpointRouter(services: ServerServices) {
  const router = Router().use(express.raw({ type: '*/*' }));
  for (const [name, handle] of Object.entries(endpoints)) {
    router.use(`/${name}`, (request, response) =>
      handle(services, Object.assign(request, { rawBody: request.body }), response),
    );
  }
  return router;
}
