import type { SmtpConfig } from '@/functions/src/services/sms/createSmtpSmsSender';

import { LOOPBACK_HOST, PORTS } from './addresses';

/** Configures the real SMS sender for the local gateway. */
export const LOCAL_SMTP_CONFIG: SmtpConfig = {
  host: LOOPBACK_HOST,
  port: PORTS.smtp,
  user: 'petik',
  password: 'fake-smtp-password',
  isTlsRequired: false,
  fromAddress: 'codes@petik.test',
  addressTemplate: '{number}@sms.test',
};
