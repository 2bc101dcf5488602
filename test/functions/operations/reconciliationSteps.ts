import type { LedgerAccount } from '@/domain/loyalty/types';
import type { ReconciliationReport } from '@/functions/src/operations/reconciliation/reconcileDays';
import type { OrderServer } from '@/test/support/orders/createOrderServer';
import type { TestServer } from '@/test/support/server';

/** The date on which the test clock starts. */
export const FIRST_DATE = '2027-03-01';

export async function readReport(server: TestServer, date = FIRST_DATE) {
  const fields: object = await server.readDocument('reconciliations', date);
  return fields as ReconciliationReport;
}

/** Runs the job at `time`, and returns the report of `FIRST_DATE`. */
export async function reconcile(server: TestServer, time = '2027-03-02T04:00:00+08:00') {
  server.clock.set(time);
  await server.runJob('reconcileDays');
  return readReport(server);
}

export async function creditMember(server: OrderServer, account: LedgerAccount, amount: number) {
  const adjustment = { userId: server.member.id, account, amount, note: 'Welcome' };
  await server.firestore.collection('adjustments').add(adjustment);
  await server.runTriggers();
}

/** Buys a RM20 card, for the member unless `recipientPhone` is given. Returns its ID. */
export async function buyGiftCard(server: OrderServer, recipientPhone?: string) {
  const { giftCardId } = await server.call('purchaseGiftCard', server.member.id, {
    requestId: server.buildRequest().requestId,
    amountSen: 2000,
    paymentMethod: 'fpx',
    recipientPhone,
  });
  await server.completePayment(giftCardId);
  return giftCardId;
}
