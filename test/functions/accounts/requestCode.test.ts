import * as logger from 'firebase-functions/logger';

import { HOUR_MS } from '@/domain/common/time';
import {
  CODES_PER_IP_ADDRESS,
  CODES_PER_PHONE,
  CODES_TO_NON_MEMBERS,
} from '@/functions/src/accounts/limits';
import { createShardedCounter } from '@/functions/src/accounts/shardedLimit';
import { createTestServer, type TestServer } from '@/test/support/server';

import { PHONE, receiveCode } from './signInCodes';
import { findStoredText } from './storedData';

jest.mock('firebase-functions/logger');

const OTHER_PHONE = '+60198765432';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

afterEach(() => server.stop());

const requestCode = (phone = PHONE, ipAddress = '192.0.2.1') =>
  server.call('requestCode', { ipAddress }, { phone });

async function requestCodes(requestCount: number) {
  for (let index = 0; index < requestCount; index += 1) await requestCode();
}

describe('the message', () => {
  test('goes to the E.164 form of the typed number', async () => {
    await requestCode('012-345 6789');

    expect(server.smsSender.messages).toMatchObject([{ phone: PHONE }]);
  });

  test('is not sent to a landline', async () => {
    await expect(requestCode('03-2345 6789')).rejects.toMatchObject({ reason: 'invalidPhone' });
    expect(server.smsSender.messages).toEqual([]);
  });

  test.each(['en', 'ms'] as const)('follows the Malaysian SMS rules in %s', async (language) => {
    await server.call('requestCode', undefined, { phone: PHONE, language });

    // RM0 and the brand first, then at most 153 characters in all, with no URL or phone number.
    expect(server.smsSender.messages[0]?.text).toMatch(/^RM0 Petik: (?!.*\d{7})[\w .]{1,142}$/);
  });

  test('is in the requested language', async () => {
    await server.call('requestCode', undefined, { phone: PHONE, language: 'ms' });

    expect(server.smsSender.messages[0]?.text).toContain('Kod anda');
  });
});

test('stores neither the code, the number nor the IP address', async () => {
  const code = await receiveCode(server);

  expect(await findStoredText(server, `"${code}"`)).toEqual([]);
  expect(await findStoredText(server, PHONE.slice(3))).toEqual([]);
  expect(await findStoredText(server, '192.0.2.1')).toEqual([]);
});

describe('a failed SMS', () => {
  test('is reported to the caller', async () => {
    server.smsSender.error = new Error('SMTP connection refused');

    await expect(requestCode()).rejects.toMatchObject({ reason: 'smsFailed' });
  });

  test('is logged without the number', async () => {
    server.smsSender.error = Object.assign(new Error(`Rejected ${PHONE}`), { code: 'EENVELOPE' });

    await expect(requestCode()).rejects.toThrow();

    expect(logger.error).toHaveBeenLastCalledWith('Sending a sign-in code failed', {
      errorCode: 'EENVELOPE',
    });
  });

  test('does not count against the number', async () => {
    await requestCodes(CODES_PER_PHONE.maxCount - 1);
    server.smsSender.error = new Error('SMTP connection refused');
    await expect(requestCode()).rejects.toThrow();
    server.smsSender.error = undefined;

    await expect(requestCode()).resolves.toEqual({});
  });

  test('leaves the previous code valid', async () => {
    const code = await receiveCode(server);
    server.smsSender.error = new Error('SMTP connection refused');
    await expect(requestCode()).rejects.toThrow();

    const response = server.call('verifyCode', undefined, { phone: PHONE, code });
    await expect(response).resolves.toHaveProperty('customToken');
  });
});

describe('the limit per number', () => {
  beforeEach(() => requestCodes(CODES_PER_PHONE.maxCount));

  test('applies to every spelling of the number, from any address', async () => {
    await expect(requestCode('012 345 6789', '192.0.2.2')).rejects.toMatchObject({
      reason: 'rateLimited',
      params: { retryAfterMinutes: 60 },
    });
  });

  test('ends after an hour', async () => {
    server.clock.advance(HOUR_MS);

    await expect(requestCode()).resolves.toEqual({});
  });
});

describe('the limit per IP address', () => {
  beforeEach(async () => {
    const counter = createShardedCounter(server.services, CODES_PER_IP_ADDRESS, '192.0.2.1');
    await counter.add(CODES_PER_IP_ADDRESS.maxCount - 1);
    await requestCode();
  });

  test('applies to every number', async () => {
    await expect(requestCode(OTHER_PHONE)).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('does not affect another address', async () => {
    await expect(requestCode(OTHER_PHONE, '192.0.2.2')).resolves.toEqual({});
  });
});

test('serves 20 simultaneous callers behind one IP address', async () => {
  const phones = Array.from({ length: 20 }, (_, index) => `+601234567${index + 10}`);

  await Promise.all(phones.map((phone) => requestCode(phone)));

  expect(server.smsSender.messages).toHaveLength(20);
});

describe('the daily limit for non-members', () => {
  beforeEach(async () => {
    const counter = createShardedCounter(server.services, CODES_TO_NON_MEMBERS);
    await counter.add(CODES_TO_NON_MEMBERS.maxCount - 1);
    await requestCode();
  });

  test('refuses a new number', async () => {
    await expect(requestCode(OTHER_PHONE)).rejects.toMatchObject({ reason: 'signUpsPaused' });
  });

  test('does not affect a member', async () => {
    await server.createMember({ phone: OTHER_PHONE });

    await expect(requestCode(OTHER_PHONE)).resolves.toEqual({});
  });

  test('ends at midnight in Malaysia', async () => {
    server.clock.set('2027-03-02T00:00:00+08:00');

    await expect(requestCode(OTHER_PHONE)).resolves.toEqual({});
  });
});
