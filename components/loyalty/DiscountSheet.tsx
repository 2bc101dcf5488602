import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import type { Voucher } from '@/domain/loyalty/types';
import type { OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { playHaptic } from '@/services/haptics';

import { RewardOptions } from './RewardOptions';
import { VoucherCodeForm } from './VoucherCodeForm';
import { VoucherOptions } from './VoucherOptions';

interface DiscountSheetProps {
  isVisible: boolean;
  lines: OrderLine[];
  points: number;
  onClose(): void;
}

export function DiscountSheet({ isVisible, lines, points, onClose }: DiscountSheetProps) {
  const { t } = useTranslation();
  const hasDiscount = useCartStore((state) => state.discount !== undefined);
  const setDiscount = useCartStore((state) => state.setDiscount);

  function selectVoucher(voucher: Voucher) {
    setDiscount({ kind: 'voucher', voucher });
    playHaptic('success');
    onClose();
  }

  function removeDiscount() {
    setDiscount(undefined);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('loyalty.picker.title')}
      onClose={onClose}
      footer={
        hasDiscount && (
          <Button
            label={t('loyalty.picker.removeDiscount')}
            variant="text"
            isCompact
            onPress={removeDiscount}
          />
        )
      }
    >
      <Text tone="secondaryText">{t('loyalty.picker.oneOnly')}</Text>
      <VoucherCodeForm onFound={selectVoucher} />
      <SectionHeader size="small" title={t('loyalty.picker.yourVouchers')} />
      <VoucherOptions lines={lines} onSelect={selectVoucher} />
      <RewardOptions lines={lines} points={points} onSelected={onClose} />
    </BottomSheet>
  );
}
