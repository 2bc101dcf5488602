import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK_HOST, PORTS } from '@/dev/common/addresses';
import { addCleanup } from '@/test/support/cleanups';

type ProxyMode = 'forward' | 'refuse' | 'stall';

/** A TCP proxy to the Firestore emulator, whose `mode` simulates an outage or a slow backend. */
export async function startFirestoreProxy(initialMode: ProxyMode = 'forward') {
  let mode = initialMode;
  const sockets = new Set<Socket>();

  function trackSocket(socket: Socket) {
    sockets.add(socket.on('error', () => socket.destroy()));
    return socket;
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'refuse') client.destroy();
    if (mode === 'forward')
      client.pipe(trackSocket(connect(PORTS.firestore, LOOPBACK_HOST))).pipe(client);
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    sockets.forEach((socket) => socket.destroy());
  }
  addCleanup(() => {
    setMode('refuse');
    server.close();
  });

  return { ports: { firestore: (server.address() as AddressInfo).port }, setMode };
}
