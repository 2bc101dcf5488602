import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { Order } from '@/domain/orders/types';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import { useStoreById } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';

export function OrderStoreCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const store = useStoreById(order.storeId);
  const now = useNow();
  const closesAt = store && getOpeningStatus(store, now).closesAt;
  const hoursText = order.isActive && closesAt && t('orders.openUntil', { at: closesAt });

  return (
    <Card padding={0}>
      <ListRow
        icon="storefront"
        title={order.storeName}
        subtitle={[order.storeAddress, hoursText].filter(Boolean).join('\n')}
      />
    </Card>
  );
}
