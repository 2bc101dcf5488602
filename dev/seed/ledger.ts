import type { GiftCard } from '@/domain/giftCards/types';
import type { LedgerEntry } from '@/domain/loyalty/types';
import type { Order } from '@/domain/orders/types';

type Change = Omit<LedgerEntry, 'id' | 'userId' | 'balanceAfter'>;

function listOrderChanges(order: Order): Change[] {
  const { id: orderId, createdAt, statusTimes } = order;
  return [
    {
      account: 'giftBalanceSen',
      amount: -order.giftAppliedSen,
      reason: 'orderPlaced',
      orderId,
      createdAt,
    },
    {
      account: 'points',
      amount: order.pointsEarned,
      reason: 'orderCollected',
      orderId,
      createdAt: statusTimes.collected ?? createdAt,
    },
  ];
}

/** Derives one member's ledger and balances from their collected orders and redeemed gift card. */
export function createLedger(userId: string, orders: Order[], giftCard: GiftCard) {
  const redemption: Change = {
    account: 'giftBalanceSen',
    amount: giftCard.amountSen,
    reason: 'giftCardRedeemed',
    giftCardId: giftCard.id,
    createdAt: giftCard.redeemedAt ?? new Date(0),
  };
  const changes = [redemption, ...orders.flatMap(listOrderChanges)]
    .filter(({ amount }) => amount !== 0)
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());

  const balances = { points: 0, giftBalanceSen: 0 };
  const entries = changes.map((change, index): LedgerEntry => {
    balances[change.account] += change.amount;
    return { ...change, id: `${userId}-${index}`, userId, balanceAfter: balances[change.account] };
  });
  return { entries, balances };
}
