import { getTypedCollection, processEachDocument } from '@/functions/src/common/firestore';
import { createTestServer, type TestServer } from '@/test/support/server';

jest.mock('firebase-functions/logger');

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.stop());

/** Returns the query for `documentCount` new documents, whose `index` counts from 0. */
async function createDocuments(documentCount: number) {
  const collection = getTypedCollection<{ index: number }>(server.firestore, 'documents');
  const batch = server.firestore.batch();
  for (let index = 0; index < documentCount; index += 1) batch.create(collection.doc(), { index });
  await batch.commit();
  return collection.orderBy('index');
}

test('processes each document of several pages once', async () => {
  const indexes: number[] = [];

  await processEachDocument(await createDocuments(230), async ({ index }) => indexes.push(index));

  expect(indexes.sort((first, second) => first - second)).toEqual([...Array(230).keys()]);
});

test('continues after a document fails', async () => {
  const indexes: number[] = [];

  await processEachDocument(await createDocuments(3), async ({ index }) => {
    if (index === 1) throw new Error('Document 1 is invalid');
    indexes.push(index);
  });

  expect(indexes).toEqual([0, 2]);
});

test.each([
  [20, 1],
  [21, 2],
  [230, 5],
])('processes %i documents at most %i at a time', async (documentCount, expectedConcurrency) => {
  let runningCount = 0;
  let maxRunningCount = 0;

  await processEachDocument(await createDocuments(documentCount), async () => {
    runningCount += 1;
    maxRunningCount = Math.max(maxRunningCount, runningCount);
    await Promise.resolve();
    runningCount -= 1;
  });

  expect(maxRunningCount).toBe(expectedConcurrency);
});
