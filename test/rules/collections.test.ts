import { ROLES, type Role } from '@/test/support/access/roles';
import { listCaptures, readProjectFile, readSourceFiles } from '@/test/support/access/sourceFiles';

import {
  COLLECTION_ACCESS,
  OPERATIONS,
  type CollectionAccess,
  type Operation,
} from './collectionAccess';
import { createRulesEnvironment, isAllowed, type RulesEnvironment } from './rulesEnvironment';

const COLLECTION_NAME_PATTERNS = [
  /get\w*Collection(?:<[^(]*>)?\(\s*[\w.]+,\s*'(\w+)'/g,
  /\.collection\('(\w+)'\)/g,
  /\bcollection(?:Name)?: '(\w+)'/g,
  /\bpath: ['`](\w+)/g,
];

let environment: RulesEnvironment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterEach(() => environment.resetProfiles());
afterAll(() => environment.stop());

function sendRequest(access: CollectionAccess, operation: Operation, role: Role) {
  const { path, fields, ownerField, changes = { status: 'edited' } } = access;
  const document = environment.clients[role].doc(path);
  const collection = document.parent;
  const ownDocuments = ownerField
    ? collection.where(ownerField, '==', fields[ownerField])
    : collection;
  return {
    get: () => document.get(),
    list: () => ownDocuments.get(),
    listAll: () => collection.get(),
    create: () => document.set(fields),
    update: () => document.update(changes),
    delete: () => document.delete(),
  }[operation]();
}

async function listAllowedRoles(access: CollectionAccess, operation: Operation): Promise<Role[]> {
  const resetDocument = () =>
    environment.writeDocuments({ [access.path]: operation === 'create' ? null : access.fields });
  const allowedRoles: Role[] = [];
  await resetDocument();
  for (const role of ROLES) {
    if (!(await isAllowed(sendRequest(access, operation, role)))) continue;
    allowedRoles.push(role);
    if (['create', 'update', 'delete'].includes(operation)) await resetDocument();
  }
  return allowedRoles;
}

describe.each(COLLECTION_ACCESS)('$path', (access) => {
  test.each(OPERATIONS)('%s is allowed for exactly the listed roles', async (operation) => {
    expect(await listAllowedRoles(access, operation)).toEqual(access.allowedRoles[operation] ?? []);
  });
});

test('the matrix has every collection that the source code or the rules name', () => {
  const usedNames = [
    ...readSourceFiles().flatMap(({ text }) => listCaptures(text, COLLECTION_NAME_PATTERNS)),
    ...listCaptures(readProjectFile('firestore.rules'), [/match \/(?!databases)(\w+)\//g]),
  ];
  const testedNames = COLLECTION_ACCESS.map(({ path }) => path.split('/').at(-2));

  expect(usedNames.filter((name) => !testedNames.includes(name))).toEqual([]);
});
