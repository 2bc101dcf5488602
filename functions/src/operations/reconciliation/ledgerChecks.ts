import type { LedgerAccount, LedgerEntry } from '@/domain/loyalty/types';
import type { Order } from '@/domain/orders/types';

import type { PurchaseRecords } from './purchaseRecords';
import { sumField } from './sums';

export const LEDGER_ACCOUNTS: LedgerAccount[] = ['points', 'giftBalanceSen'];

type Changes = Record<LedgerAccount, number>;

function compareEntries(entries: LedgerEntry[], expectedChanges: Changes): string | undefined {
  const differences = LEDGER_ACCOUNTS.flatMap((account) => {
    const accountEntries = entries.filter((entry) => entry.account === account);
    const change = sumField(accountEntries, 'amount');
    return change === expectedChanges[account]
      ? []
      : [`Its ledger entries change ${account} by ${change}, not ${expectedChanges[account]}.`];
  });
  return differences.join(' ') || undefined;
}

function getExpectedChanges(order: Order): Changes {
  const { status, pointsSpent = 0, pointsEarned, giftAppliedSen } = order;
  if (status === 'failed' || status === 'cancelled') return { points: 0, giftBalanceSen: 0 };
  return {
    points: (status === 'collected' ? pointsEarned : 0) - pointsSpent,
    giftBalanceSen: -giftAppliedSen,
  };
}

/** An order's effects skip a member who has asked for deletion, so theirs is not checked. */
export function checkOrderLedger({ order, orderOwner, ledgerEntries }: PurchaseRecords) {
  if (!order || !orderOwner) return undefined;
  return compareEntries(ledgerEntries, getExpectedChanges(order));
}

export function checkGiftCardLedger({ giftCard, ledgerEntries }: PurchaseRecords) {
  if (!giftCard) return undefined;
  const giftBalanceSen = giftCard.status === 'redeemed' ? giftCard.amountSen : 0;
  return compareEntries(ledgerEntries, { points: 0, giftBalanceSen });
}
