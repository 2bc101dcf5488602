import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import type { LedgerEntry } from '@/domain/loyalty/types';
import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

export type BalanceChange = Pick<
  LedgerEntry,
  'account' | 'amount' | 'reason' | 'orderId' | 'giftCardId' | 'note'
>;

/**
 * The only writer of points and gift balances. `member` must have been read in `transaction`, and
 * each account can change once per transaction. An `amount` of 0 writes nothing.
 */
export function changeBalance(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  member: Member,
  change: BalanceChange,
): void {
  if (change.amount === 0) return;
  const balanceAfter = member[change.account] + change.amount;
  if (!Number.isSafeInteger(balanceAfter) || balanceAfter < 0) {
    throw new RangeError(`${change.account} of user ${member.id} would become ${balanceAfter}`);
  }

  const entryReference = getCollection(firestore, 'ledgerEntries').doc();
  transaction.update(getCollection(firestore, 'users').doc(member.id), {
    [change.account]: balanceAfter,
  });
  transaction.create(entryReference, {
    ...change,
    id: entryReference.id,
    userId: member.id,
    balanceAfter,
    createdAt: clock.now(),
  });
}
