import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from './addresses';

export interface HttpServer {
  /** The loopback URL. */
  url: string;
  stop(): Promise<void>;
}

/** Without a `port`, the system assigns one. */
export async function startHttpServer(
  listener: RequestListener,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<HttpServer> {
  // Node's default closes idle connections after 5 s, which resets a busy client's next request.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
