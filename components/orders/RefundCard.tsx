import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { Order } from '@/domain/orders/types';

/** What a cancelled or failed order has returned to each source. */
export function RefundCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { refund, giftAppliedSen, pointsSpent = 0, voucherId } = order;

  return (
    <Card padding={0}>
      {refund ? (
        <ListRow
          icon={refund.status === 'pending' ? 'hourglass' : 'checkmark-circle'}
          iconTone={refund.status === 'pending' ? 'warning' : 'success'}
          title={t(`orders.refund.${refund.status}`, { amountSen: refund.amountSen })}
          subtitle={t(`orders.refund.${refund.status}Hint`)}
        />
      ) : (
        <ListRow
          icon="shield-checkmark"
          iconTone="success"
          title={t('orders.refund.notCharged')}
          subtitle={order.status === 'failed' ? t('orders.refund.notChargedHint') : undefined}
        />
      )}
      {giftAppliedSen > 0 && (
        <ListRow
          icon="wallet"
          iconTone="success"
          title={t('orders.refund.giftBalance', { amountSen: giftAppliedSen })}
        />
      )}
      {pointsSpent > 0 && (
        <ListRow
          icon="star"
          iconTone="success"
          title={t('orders.refund.points', { points: pointsSpent })}
        />
      )}
      {voucherId ? (
        <ListRow icon="ticket" iconTone="success" title={t('orders.refund.voucher')} />
      ) : null}
    </Card>
  );
}
