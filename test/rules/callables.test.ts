import { ApiFailure, type CallableName } from '@/domain/api';
import { callables } from '@/functions/src/registry';
import { ROLES, type Role } from '@/test/support/access/roles';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

import { CALLABLE_ACCESS } from './callableAccess';

const CALLABLE_NAMES = Object.keys(CALLABLE_ACCESS) as CallableName[];
const OVERSIZED_LENGTH = 10_000;

let server: OrderServer;
let phoneCount = 0;

async function createRequest(name: CallableName): Promise<object> {
  phoneCount += 1;
  return CALLABLE_ACCESS[name].createRequest(server, `+6012${3_000_000 + phoneCount}`);
}

async function createCaller(role: Role): Promise<string | undefined> {
  switch (role) {
    case 'guest':
      return undefined;
    case 'owner':
      return server.member.id;
    case 'otherMember':
      return (await server.createMember()).id;
    case 'staff':
      return server.staff.id;
    case 'otherStaff':
      return (await server.createStaff((await server.createStore()).id)).id;
    case 'revokedStaff':
      return (await server.createStaff(server.store.id, { role: 'member' })).id;
  }
}

/** Returns `'ok'` or the failure reason. Any other error fails the test. */
async function getOutcome(name: CallableName, uid: string | undefined, request: object) {
  try {
    await server.call(name, uid, request as never);
    return 'ok';
  } catch (error) {
    if (error instanceof ApiFailure) return error.reason;
    throw error;
  }
}

/** Copies of `value`, each with one string or list made oversized, at any depth. */
function listOversizedVariants(value: unknown): unknown[] {
  if (typeof value === 'string') return [value.padEnd(OVERSIZED_LENGTH, '1')];
  if (Array.isArray(value)) {
    const [element = 'a'] = value;
    const elementVariants = listOversizedVariants(element).map((variant) => [variant]);
    return [Array(OVERSIZED_LENGTH / 100).fill(element), ...elementVariants];
  }
  return Object.entries(value ?? {}).flatMap(([key, field]) =>
    listOversizedVariants(field).map((variant) => ({ ...(value as object), [key]: variant })),
  );
}

test('every deployed callable has a row', () => {
  expect(Object.keys(callables).sort()).toEqual([...CALLABLE_NAMES].sort());
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
  beforeEach(async () => {
    server = await createOrderServer();
  });
  afterEach(() => server.stop());

  test('answers each role as its row says', async () => {
    const outcomes: Partial<Record<Role, string>> = {};
    let request: object | undefined;
    for (const role of ROLES) {
      request ??= await createRequest(name);
      outcomes[role] = await getOutcome(name, await createCaller(role), request);
      // A success can use up the request's order or code.
      if (outcomes[role] === 'ok') request = undefined;
    }

    expect(outcomes).toEqual(CALLABLE_ACCESS[name].outcomes);
  });

  test('refuses an unknown field and each oversized one', async () => {
    const request = await createRequest(name);
    const variants = [{ ...request, unknownField: 'a' }, ...listOversizedVariants(request)];

    const outcomes = await Promise.all(
      variants.map((variant) => getOutcome(name, server.member.id, variant as object)),
    );

    expect(outcomes).toEqual(variants.map(() => 'invalidRequest'));
  });
});
