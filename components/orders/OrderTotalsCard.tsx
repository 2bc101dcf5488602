import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@/components/cart/TotalsCard';
import type { Order } from '@/domain/orders/types';

function getTotalLabelKey({ status, statusTimes }: Order) {
  if (status === 'pendingPayment') return 'cart.totals.toPay';
  return statusTimes.paid ? 'orders.receipt.paid' : 'orders.receipt.total';
}

export function OrderTotalsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <TotalsCard
      totals={order}
      isReward={order.rewardId !== undefined}
      totalLabel={t(getTotalLabelKey(order))}
      totalHint={t('orders.receipt.includesTax')}
    />
  );
}
