import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { ReorderChange } from '@/domain/orders/reorder';

function describeChange(t: TFunction, change: ReorderChange): string {
  return change.problem
    ? t(`orders.reorder.problems.${change.problem}`, { name: change.name })
    : t('orders.reorder.priceChanged', change);
}

export function ReorderChangesNotice({ changes }: { changes: ReorderChange[] }) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;

  const descriptions = new Set(changes.map((change) => describeChange(t, change)));
  return (
    <Notice
      tone="warning"
      title={t('orders.reorder.changesTitle')}
      message={[...descriptions].join('\n')}
    />
  );
}
