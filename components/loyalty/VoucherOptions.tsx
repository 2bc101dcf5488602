import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { ApiFailure } from '@/domain/api';
import type { Voucher } from '@/domain/loyalty/types';
import { rankVouchers } from '@/domain/loyalty/vouchers';
import type { OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useNow } from '@/hooks/common/useNow';
import { useLatestVouchers } from '@/hooks/loyalty/useVouchers';
import { useVoucherText } from '@/hooks/loyalty/useVoucherText';

import { DiscountOption } from './DiscountOption';
import { SectionFallback } from './SectionFallback';
import { VOUCHER_ICONS } from './voucherIcon';

interface VoucherOptionsProps {
  lines: OrderLine[];
  onSelect(voucher: Voucher): void;
}

export function VoucherOptions({ lines, onSelect }: VoucherOptionsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useLatestVouchers();
  const { getTitle, getTerms } = useVoucherText();
  const getFailureText = useFailureText();
  const selected = useCartStore(({ discount }) =>
    discount?.kind === 'voucher' ? discount.voucher : undefined,
  );

  if (!query.data) {
    const skeleton = <ListSkeleton rowCount={2} />;
    const failureTitle = t('loyalty.vouchers.loadFailed');
    return <SectionFallback query={query} failureTitle={failureTitle} skeleton={skeleton} />;
  }

  // A public voucher is known only from its typed code.
  const typedVouchers = selected && !selected.userId ? [selected] : [];
  const options = rankVouchers([...typedVouchers, ...query.data], lines, now);
  if (options.length === 0)
    return <Text tone="secondaryText">{t('loyalty.picker.noVouchers')}</Text>;

  const hasChoice = options.filter(({ result }) => result.isApplicable).length > 1;
  return (
    <View role="radiogroup" aria-label={t('loyalty.picker.yourVouchers')} style={styles.options}>
      {options.map(({ voucher, result }, index) => (
        <DiscountOption
          key={voucher.id}
          leading={
            <IconTile
              icon={VOUCHER_ICONS[voucher.source]}
              tone={result.isApplicable ? 'brand' : 'neutral'}
              size={48}
            />
          }
          title={getTitle(voucher)}
          terms={getTerms(voucher)}
          outcome={
            result.isApplicable
              ? t('loyalty.picker.saves', { discountSen: result.discountSen })
              : getFailureText(new ApiFailure(result.reason, result.params))
          }
          badgeLabel={hasChoice && index === 0 ? t('loyalty.picker.best') : undefined}
          isSelected={voucher.id === selected?.id}
          isDisabled={!result.isApplicable}
          onPress={() => onSelect(voucher)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
