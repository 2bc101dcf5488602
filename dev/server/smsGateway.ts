import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { LOOPBACK_HOST } from '@/dev/common/addresses';

export interface ReceivedSms {
  /** E.164. */
  to: string;
  text: string;
}

/** An email-to-SMS gateway that records its messages, oldest first. Port 0 picks a free port. */
export async function startSmsGateway(port: number, overrides: SMTPServerOptions = {}) {
  const messages: ReceivedSms[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, respond) => respond(null, { user: username }),
    onData(stream, { envelope }, respond) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          messages.push({ to: `+${address.split('@')[0]}`, text: text.trim() });
        }
        respond();
      }, respond);
    },
    ...overrides,
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    messages,
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
