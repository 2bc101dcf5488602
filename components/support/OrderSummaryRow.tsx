import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { summarizeLines } from '@/components/orders/summarizeLines';
import type { Order } from '@/domain/orders/types';

interface OrderSummaryRowProps {
  /** Absent while it loads. */
  order?: Order;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function OrderSummaryRow({ order, ...rowProps }: OrderSummaryRowProps) {
  const { t } = useTranslation();
  if (!order) return <ListRow icon="receipt" title={t('support.linkedOrder')} {...rowProps} />;

  const { lines, createdAt, subtotalSen, discountSen } = order;
  const [firstLine] = lines;
  return (
    <ListRow
      leading={
        <DrinkImage imageUrl={firstLine?.imageUrl} tileColor={firstLine?.tileColor} size={44} />
      }
      title={summarizeLines(t, lines)}
      subtitle={t('support.orderDetail', { createdAt, totalSen: subtotalSen - discountSen })}
      {...rowProps}
    />
  );
}
