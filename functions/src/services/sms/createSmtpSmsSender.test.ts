import type { SMTPServerOptions } from 'smtp-server';

import { LOCAL_SMTP_CONFIG } from '@/dev/common/smtpConfig';
import { startSmsGateway } from '@/dev/server/smsGateway';

import { createSmtpSmsSender, type SmtpConfig } from './createSmtpSmsSender';

const PHONE = '+60123456789';

let gateway: Awaited<ReturnType<typeof startSmsGateway>>;

async function createSender(config: Partial<SmtpConfig> = {}, serverOptions?: SMTPServerOptions) {
  gateway = await startSmsGateway(0, serverOptions);
  return createSmtpSmsSender(() => ({ ...LOCAL_SMTP_CONFIG, port: gateway.port, ...config }));
}

afterEach(() => gateway.stop());

test('delivers the text to the phone number', async () => {
  const sender = await createSender();

  await sender.send(PHONE, 'RM0 Petik: Kod anda ialah 123456.');

  expect(gateway.messages).toEqual([{ to: PHONE, text: 'RM0 Petik: Kod anda ialah 123456.' }]);
});

test.each([
  ['{number}@sms.test', '60123456789@sms.test'],
  ['+{number}@sms.test', '+60123456789@sms.test'],
])('fills the address template %s', async (addressTemplate, expectedAddress) => {
  const onRcptTo = jest.fn((_address, _session, accept) => accept());
  const sender = await createSender({ addressTemplate }, { onRcptTo });

  await sender.send(PHONE, 'text');

  expect(onRcptTo.mock.calls[0]?.[0].address).toBe(expectedAddress);
});

test('sends no password when TLS is required and the server does not offer it', async () => {
  const onAuth = jest.fn();
  const sender = await createSender({ isTlsRequired: true }, { onAuth });

  await expect(sender.send(PHONE, 'text')).rejects.toThrow('ETLS');
  expect(onAuth).not.toHaveBeenCalled();
});

test('rejects when the credentials are refused', async () => {
  const sender = await createSender(
    {},
    { onAuth: (_auth, _session, respond) => respond(new Error('Wrong password')) },
  );

  await expect(sender.send(PHONE, 'text')).rejects.toThrow('EAUTH');
});

test('keeps the phone number out of the error for a refused recipient', async () => {
  const sender = await createSender(
    {},
    { onRcptTo: ({ address }, _session, respond) => respond(new Error(`${address} is unknown`)) },
  );

  await expect(sender.send(PHONE, 'text')).rejects.toMatchObject({
    message: 'SMTP delivery failed with code EENVELOPE and reply 550',
    code: 'EENVELOPE',
  });
});
