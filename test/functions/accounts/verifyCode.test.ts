import { MINUTE_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

import { createWrongCode, PHONE, receiveCode, signInByPhone } from './signInCodes';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

afterEach(() => server.stop());

/** Returns `accepted` or the failure's reason. */
function submitCode(code: string, phone = PHONE): Promise<string> {
  return server.call('verifyCode', undefined, { phone, code }).then(
    () => 'accepted',
    (error) => error.reason,
  );
}

/** Requests a code, submits `guessCount` wrong ones, and returns the correct one. */
async function submitWrongCodes(guessCount: number): Promise<string> {
  const code = await receiveCode(server);
  for (let index = 0; index < guessCount; index += 1) await submitCode(createWrongCode(code));
  return code;
}

describe('a correct code', () => {
  test('creates an Auth user with the number', async () => {
    const uid = await signInByPhone(server, '012-345 6789');

    expect(await server.auth.getUser(uid)).toMatchObject({ phoneNumber: PHONE });
  });

  test('signs in the member who has the number', async () => {
    const member = await server.createMember({ phone: PHONE });

    expect(await signInByPhone(server)).toBe(member.id);
  });

  test('works once', async () => {
    const code = await receiveCode(server);
    await submitCode(code);

    expect(await submitCode(code)).toBe('codeExpired');
  });

  test('works once when submitted twice at the same time', async () => {
    const code = await receiveCode(server);

    const results = await Promise.all([submitCode(code), submitCode(code)]);

    expect(results.sort()).toEqual(['accepted', 'codeExpired']);
  });

  test.each([
    [5 * MINUTE_MS - 1, 'accepted'],
    [5 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms gives %s', async (elapsedMs, expected) => {
    const code = await receiveCode(server);
    server.clock.advance(elapsedMs);

    expect(await submitCode(code)).toBe(expected);
  });

  test('does not work for another number', async () => {
    const code = await receiveCode(server);

    expect(await submitCode(code, '+60198765432')).toBe('codeExpired');
  });

  test('is replaced by a newer code', async () => {
    const firstCode = await receiveCode(server);
    await receiveCode(server);

    expect(await submitCode(firstCode)).toBe('wrongCode');
  });
});

describe('a wrong code', () => {
  test('reports the remaining attempts', async () => {
    const code = createWrongCode(await submitWrongCodes(1));

    await expect(
      server.call('verifyCode', undefined, { phone: PHONE, code }),
    ).rejects.toMatchObject({ reason: 'wrongCode', params: { remainingCount: 3 } });
  });

  test.each(['12345', '1234567', '12345a'])('%j is an invalid request', async (code) => {
    expect(await submitCode(code)).toBe('invalidRequest');
  });

  test('is forgotten after a successful sign-in', async () => {
    await submitCode(await submitWrongCodes(4));

    expect(await submitCode(await submitWrongCodes(4))).toBe('accepted');
  });

  test('is forgotten after 15 minutes without another', async () => {
    await submitWrongCodes(4);
    server.clock.advance(15 * MINUTE_MS);

    expect(await submitCode(await submitWrongCodes(4))).toBe('accepted');
  });
});

describe('the lockout', () => {
  test('regression 11: follows four wrong codes, a new code and one more wrong code', async () => {
    await submitWrongCodes(4);
    const code = createWrongCode(await receiveCode(server));

    await expect(
      server.call('verifyCode', undefined, { phone: PHONE, code }),
    ).rejects.toMatchObject({ reason: 'locked', params: { retryAfterMinutes: 15 } });
  });

  test('refuses the correct code', async () => {
    expect(await submitCode(await submitWrongCodes(5))).toBe('locked');
  });

  test('refuses a new code until its last millisecond', async () => {
    await submitWrongCodes(5);
    server.clock.advance(15 * MINUTE_MS - 1);

    await expect(receiveCode(server)).rejects.toMatchObject({ reason: 'locked' });
  });

  test('ends after 15 minutes, however many guesses arrive during it', async () => {
    const code = await submitWrongCodes(5);
    server.clock.advance(14 * MINUTE_MS);
    await submitCode(createWrongCode(code));
    server.clock.advance(MINUTE_MS);

    expect(await submitCode(await receiveCode(server))).toBe('accepted');
  });

  test('counts simultaneous guesses one at a time', async () => {
    const wrongCode = createWrongCode(await submitWrongCodes(3));

    const results = await Promise.all([1, 2, 3].map(() => submitCode(wrongCode)));

    expect(results.sort()).toEqual(['locked', 'locked', 'wrongCode']);
  });
});
