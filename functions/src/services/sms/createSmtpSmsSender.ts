import { SECOND_MS } from '@/domain/common/time';

import type { SmsSender } from './types';

const TIMEOUT_MS = 10 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpConfig {
  host: string;
  port: number;
  user: string;
  password: string;
  /** Refuses to send if the server does not offer TLS. */
  isTlsRequired: boolean;
  fromAddress: string;
  /** Such as `{number}@sms.example.com`. `{number}` becomes the E.164 number without its `+`. */
  addressTemplate: string;
}

/** Nodemailer's messages quote the server's reply, which can contain the phone number. */
function redactError({ code, responseCode }: { code?: string; responseCode?: number }): never {
  const error = new Error(`SMTP delivery failed with code ${code} and reply ${responseCode}`);
  throw Object.assign(error, { code });
}

/** Sends SMS through an email-to-SMS gateway. */
export function createSmtpSmsSender(getConfig: () => SmtpConfig): SmsSender {
  return {
    async send(phone, text) {
      const config = getConfig();
      // Imported on use, so that the other functions start faster.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host: config.host,
        port: config.port,
        secure: config.port === IMPLICIT_TLS_PORT,
        requireTLS: config.isTlsRequired,
        auth: { user: config.user, pass: config.password },
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      const to = config.addressTemplate.replace('{number}', phone.replace('+', ''));
      await transport.sendMail({ from: config.fromAddress, to, text }).catch(redactError);
    },
  };
}
