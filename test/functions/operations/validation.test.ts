import type { DocumentFields } from '@/domain/common/documents';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import { triggers } from '@/functions/src/registry';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

async function readReports() {
  await server.runTriggers();
  return server.readDocuments('validationErrors');
}

async function listReportedPaths() {
  return (await readReports()).map(({ path }) => path);
}

function createReport(path: string, field: string, value: string, fix: RegExp) {
  const problems = [{ field, value, fix: expect.stringMatching(fix) }];
  return { id: path.replace('/', ':'), path, problems };
}

const deleteDocument = (path: string) => server.firestore.doc(path).delete();
const lookUpVoucher = (code: string) => server.call('lookUpVoucher', server.member.id, { code });

describe('a faulty field', () => {
  test('valid documents have no report', async () => {
    await server.createVoucher({ kind: 'freeItem', eligibleItemIds: [server.item.id] });
    await server.createReward(server.item.id);

    expect(await readReports()).toEqual([]);
  });

  test('swapped coordinates are reported with the field, value and fix', async () => {
    await server.createStore({ id: 'swapped', lat: 101.671, lng: 3.1319 });

    expect(await readReports()).toEqual([createReport('stores/swapped', 'lat', '101.671', /Swap/)]);
  });

  test('a price written as a string is reported', async () => {
    const sizes = [{ code: 'M', label: 'Medium', priceSen: '12.00', kcal: 150 }];
    await server.updateDocument('menuItems', server.item.id, { sizes });

    expect(await readReports()).toEqual([
      createReport(`menuItems/${server.item.id}`, 'sizes[0].priceSen', '"12.00"', /1200/),
    ]);
  });

  test('a 150% voucher is reported', async () => {
    await server.createVoucher({ id: 'large', kind: 'percent', value: 150 });

    expect(await readReports()).toEqual([createReport('vouchers/large', 'value', '150', /100/)]);
  });

  test('a field of type reference is reported', async () => {
    await server.createReward(server.item.id, { id: 'linked' });
    const grantsItemId = server.firestore.doc('menuItems/mango');
    await server.updateDocument('rewards', 'linked', { grantsItemId });

    expect(await readReports()).toEqual([
      createReport('rewards/linked', 'grantsItemId', '{"reference":"menuItems/mango"}', /string/),
    ]);
  });

  test('a report lists at most 50 problems', async () => {
    await server.updateDocument('menuItems', server.item.id, { tags: Array(500).fill(1) });

    expect((await readReports())[0]?.problems).toHaveLength(50);
  });

  test('fixing the document clears its report', async () => {
    await server.updateStore({ prepMinutes: '10' });
    await server.runTriggers();

    await server.updateStore({ prepMinutes: 10 });

    expect(await readReports()).toEqual([]);
  });

  test('deleting the document clears its report', async () => {
    await server.updateStore({ prepMinutes: '10' });
    await server.runTriggers();

    await deleteDocument(`stores/${server.store.id}`);

    expect(await readReports()).toEqual([]);
  });

  test('an outdated event does not restore a report', async () => {
    const after: DocumentFields = { ...server.store, prepMinutes: '10' };

    await triggers.validateStore?.run(server.services, { id: server.store.id, after });

    expect(await server.readDocuments('validationErrors')).toEqual([]);
  });

  test('an invalid item cannot be ordered', async () => {
    await server.updateDocument('menuItems', server.item.id, { tileColor: 'green' });

    await expect(server.placeOrder()).rejects.toMatchObject({ name: 'ApiFailure' });
  });

  test('an invalid item does not affect an order of another', async () => {
    await server.firestore.doc('menuItems/empty').set({});
    await server.runTriggers();

    expect(await server.readStatus(await server.placePaidOrder())).toBe('paid');
  });
});

describe('an unknown ID', () => {
  const createMangoVoucher = () =>
    server.createVoucher({
      id: 'free',
      code: 'FREE',
      kind: 'freeItem',
      eligibleItemIds: ['mango'],
    });

  test.each(['mango', 'menuItems/mango'])('a reward for the item %s is reported', async (id) => {
    await server.createReward(id, { id: 'free' });

    expect(await readReports()).toEqual([
      createReport('rewards/free', 'grantsItemId', `"${id}"`, /menuItems/),
    ]);
  });

  test('a voucher for an unknown member is reported', async () => {
    await server.createVoucher({ id: 'personal', userId: 'nobody' });

    expect(await readReports()).toEqual([
      createReport('vouchers/personal', 'userId', '"nobody"', /users/),
    ]);
  });

  test('the server refuses a voucher for an unknown item', async () => {
    await createMangoVoucher();
    await server.runTriggers();

    await expect(lookUpVoucher('FREE')).rejects.toMatchObject({ reason: 'voucherNotFound' });
  });

  test("the app's parser rejects a voucher for an unknown item", async () => {
    await createMangoVoucher();
    await server.runTriggers();

    expect(parseVoucher({ ...(await server.readDocument('vouchers', 'free')) }).isValid).toBe(
      false,
    );
  });

  test('creating the item clears the reports and restores the voucher', async () => {
    await Promise.all([createMangoVoucher(), server.createReward('mango')]);
    await server.runTriggers();

    await server.createMenuItem({ id: 'mango' });

    expect(await readReports()).toEqual([]);
    await expect(lookUpVoucher('FREE')).resolves.toMatchObject({ voucher: { id: 'free' } });
  });

  test('deleting an item reports the documents that name it', async () => {
    await server.createMenuItem({ id: 'mango' });
    await Promise.all([createMangoVoucher(), server.createReward('mango', { id: 'free' })]);
    await server.runTriggers();

    await deleteDocument('menuItems/mango');

    expect(await listReportedPaths()).toEqual(['rewards/free', 'vouchers/free']);
  });
});

describe('a duplicate voucher code', () => {
  beforeEach(() => server.createVoucher({ id: 'older', code: 'JUICE10' }));

  async function createDuplicate(userId?: string) {
    await server.createVoucher({ id: 'newer', code: 'juice-10', userId });
    await server.runTriggers();
  }

  test('only the newer voucher is reported', async () => {
    await createDuplicate();

    expect(await readReports()).toEqual([
      createReport('vouchers/newer', 'code', '"JUICE10"', /vouchers\/older/),
    ]);
  });

  test("a personal voucher with a public voucher's code is reported", async () => {
    await createDuplicate(server.member.id);

    expect(await listReportedPaths()).toEqual(['vouchers/newer']);
  });

  test('two members can hold personal vouchers with one code', async () => {
    await server.createVoucher({ code: 'SORRY', userId: server.member.id });
    await server.createVoucher({ code: 'SORRY', userId: server.staff.id });

    expect(await readReports()).toEqual([]);
  });

  test('deleting the older voucher gives the code to the newer', async () => {
    await createDuplicate();

    await deleteDocument('vouchers/older');

    expect(await readReports()).toEqual([]);
    await expect(lookUpVoucher('JUICE10')).resolves.toMatchObject({ voucher: { id: 'newer' } });
  });

  test("changing the older voucher's code clears the report", async () => {
    await createDuplicate();

    await server.updateDocument('vouchers', 'older', { code: 'JUICE11' });

    expect(await readReports()).toEqual([]);
  });
});
