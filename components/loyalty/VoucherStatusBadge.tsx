import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { findVoucherProblem } from '@/domain/loyalty/discounts';
import type { Voucher } from '@/domain/loyalty/types';
import { countRemainingDays, getLastValidDate } from '@/domain/loyalty/vouchers';

const ENDING_SOON_DAY_COUNT = 7;

export function VoucherStatusBadge({ voucher, now }: { voucher: Voucher; now: Date }) {
  const { t } = useTranslation();
  const date = getLastValidDate(voucher);

  switch (findVoucherProblem(voucher, now)) {
    case 'voucherUsed':
      return <Badge tone="success" icon="checkmark" label={t('loyalty.vouchers.used')} />;
    case 'voucherExpired':
      return <Badge label={t('loyalty.vouchers.expiredOn', { date })} />;
    case 'voucherNotStarted':
      return <Badge label={t('loyalty.vouchers.startsOn', { date: voucher.validFrom })} />;
  }

  const count = countRemainingDays(voucher, now);
  if (count > ENDING_SOON_DAY_COUNT)
    return <Badge label={t('loyalty.vouchers.endsOn', { date })} />;
  const label =
    count === 0 ? t('loyalty.vouchers.endsToday') : t('loyalty.vouchers.endsIn', { count });
  return <Badge tone="warning" label={label} />;
}
