import type { Order } from '@/domain/orders/types';

import type { DayRecords } from './dayRecords';
import { isDashboardRefund } from './gatewayChecks';
import { sumAmounts, sumField } from './sums';

function sumOrders(orders: Order[]) {
  return {
    count: orders.length,
    subtotalSen: sumField(orders, 'subtotalSen'),
    discountSen: sumField(orders, 'discountSen'),
    giftAppliedSen: sumField(orders, 'giftAppliedSen'),
    paidSen: sumField(orders, 'paidSen'),
  };
}

function sumByKey<T, Sum>(records: T[], getKey: (record: T) => string, sum: (group: T[]) => Sum) {
  const keys = [...new Set(records.map(getKey))];
  return Object.fromEntries(
    keys.map((key) => [key, sum(records.filter((record) => getKey(record) === key))]),
  );
}

/** An order that gift balance or a discount covers has a `paymentMethod` that was never charged. */
function getChargedMethod({ paidSen, paymentMethod }: Order): string {
  return paidSen > 0 ? paymentMethod : 'none';
}

function summarizeOrders(orders: Order[]) {
  return {
    total: sumOrders(orders),
    byStore: sumByKey(orders, ({ storeId }) => storeId, sumOrders),
    byMethod: sumByKey(orders, getChargedMethod, sumOrders),
  };
}

/** A sale counts on the day of its payment and a cancellation on its own, so past days are stable. */
export function summarizeSales(day: DayRecords) {
  const voucherOrders = day.paidOrders.filter(({ voucherId }) => voucherId);
  const rewardOrders = day.paidOrders.filter(({ rewardId }) => rewardId);
  const giftPayments = day.capturedPayments.filter(
    ({ purpose, status }) => purpose === 'giftCard' && status === 'succeeded',
  );

  return {
    sales: summarizeOrders(day.paidOrders),
    cancellations: summarizeOrders(day.cancelledOrders),
    giftCardSales: {
      total: sumAmounts(giftPayments),
      byMethod: sumByKey(giftPayments, ({ method }) => method, sumAmounts),
    },
    discounts: {
      voucherSen: sumField(voucherOrders, 'discountSen'),
      rewardSen: sumField(rewardOrders, 'discountSen'),
      pointsSpent: sumField(rewardOrders, 'pointsSpent'),
    },
    refunds: {
      total: sumAmounts(day.gatewayRefunds),
      dashboard: sumAmounts(day.gatewayRefunds.filter(isDashboardRefund)),
      pending: sumAmounts(day.pendingRefunds),
    },
  };
}
