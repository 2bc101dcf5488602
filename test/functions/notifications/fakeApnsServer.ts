import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ApnsConfig } from '@/functions/src/services/push/types';

const HOST = '127.0.0.1';

export interface ApnsRequest {
  deviceToken: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

export type FakeApnsServer = Awaited<ReturnType<typeof startFakeApnsServer>>;

/** Returns one PEM string that holds a private key and its self-signed certificate. */
function createTlsIdentity(): string {
  const command =
    'req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 ' +
    `-subj /CN=${HOST} -addext subjectAltName=IP:${HOST}`;
  return execFileSync('openssl', command.split(' '), { encoding: 'utf8', stdio: 'pipe' });
}

/** A local HTTP/2 server that answers as APNs does. It accepts every token not given to `reject`. */
export async function startFakeApnsServer() {
  const identity = createTlsIdentity();
  const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const requests: ApnsRequest[] = [];
  const rejections = new Map<string, { status: number; reason: string }>();
  const sessions: Http2Session[] = [];

  const server = createSecureServer(
    { key: identity, cert: identity },
    async (request, response) => {
      const deviceToken = request.url.replace('/3/device/', '');
      requests.push({
        deviceToken,
        headers: request.headers,
        payload: JSON.parse(await text(request)),
      });
      const rejection = rejections.get(deviceToken);
      response.writeHead(rejection?.status ?? 200);
      response.end(rejection ? JSON.stringify({ reason: rejection.reason }) : '');
    },
  );
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, HOST), 'listening');

  const config: ApnsConfig = {
    privateKey: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'my.petik.app',
    host: HOST,
    port: (server.address() as AddressInfo).port,
    trustedCertificates: [identity],
  };

  return {
    config,
    requests,
    publicKey: signingKeys.publicKey,
    getConnectionCount: () => sessions.length,
    reject(deviceToken: string, status: number, reason: string) {
      rejections.set(deviceToken, { status, reason });
    },
    async stop() {
      sessions.forEach((session) => session.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
