import type { TestServer } from '@/test/support/server';

export const PHONE = '+60123456789';

/** Requests a code for `phone` and returns it from the SMS. */
export async function receiveCode(server: TestServer, phone = PHONE): Promise<string> {
  await server.call('requestCode', undefined, { phone });
  const code = server.smsSender.messages.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error('The last SMS contains no six-digit code');
  return code;
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Signs in by phone and returns the uid that the custom token names. */
export async function signInByPhone(server: TestServer, phone = PHONE): Promise<string> {
  const code = await receiveCode(server, phone);
  const { customToken } = await server.call('verifyCode', undefined, { phone, code });
  const payload = Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString();
  return JSON.parse(payload).uid;
}
