import { useTranslation } from 'react-i18next';

import type { Voucher } from '@/domain/loyalty/types';
import { useMenuItemsById } from '@/hooks/common/useCatalog';

const MAX_NAMED_ITEM_COUNT = 3;

/** A voucher has no stored name, so its title and terms are worded from its fields. */
export function useVoucherText() {
  const { t } = useTranslation();
  const itemsById = useMenuItemsById();

  function getTitle({ source, kind, value }: Voucher): string {
    if (source === 'birthday') return t('loyalty.vouchers.birthday');
    const isReferral = source === 'referral' && kind === 'fixedSen';
    return t(`loyalty.vouchers.${isReferral ? 'referral' : kind}`, { value });
  }

  function getFreeItemText({ eligibleItemIds }: Voucher): string {
    if (!eligibleItemIds) return t('loyalty.vouchers.anyDrink');
    const names = eligibleItemIds.flatMap((itemId) => itemsById?.get(itemId)?.name ?? []);
    return names.length > 0 && names.length <= MAX_NAMED_ITEM_COUNT
      ? t('loyalty.vouchers.listedItems', { names: names.join(', ') })
      : t('loyalty.vouchers.selectedItems');
  }

  function getTerms(voucher: Voucher): string {
    const { kind, minSpendSen } = voucher;
    const terms = [
      kind === 'freeItem' && getFreeItemText(voucher),
      minSpendSen > 0 && t('loyalty.vouchers.minimumSpend', { minSpendSen }),
    ];
    return terms.filter(Boolean).join(' · ') || t('loyalty.vouchers.noMinimumSpend');
  }

  return { getTitle, getTerms };
}
