import type { IconName } from '@/components/common/Icon';
import type { Voucher } from '@/domain/loyalty/types';

export const VOUCHER_ICONS: Record<Voucher['source'], IconName> = {
  birthday: 'balloon',
  referral: 'people',
  promo: 'ticket',
};
