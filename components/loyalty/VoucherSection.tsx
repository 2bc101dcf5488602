import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import type { Voucher } from '@/domain/loyalty/types';
import { listActiveVouchers } from '@/domain/loyalty/vouchers';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';
import { useLatestVouchers } from '@/hooks/loyalty/useVouchers';
import { useVoucherText } from '@/hooks/loyalty/useVoucherText';
import { showToast } from '@/state/toastStore';

import { SectionFallback } from './SectionFallback';
import { VoucherCard } from './VoucherCard';

const CARD_WIDTH = 292;

export function VoucherSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLatestVouchers();

  return (
    <>
      <SectionHeader
        title={t('loyalty.vouchers.title')}
        actionLabel={t('loyalty.vouchers.pastLink')}
        onActionPress={() => navigation.navigate('UsedVouchers')}
      />
      {query.data ? (
        <ActiveVouchers vouchers={query.data} />
      ) : (
        <SectionFallback
          query={query}
          failureTitle={t('loyalty.vouchers.loadFailed')}
          skeleton={<ListSkeleton rowCount={1} />}
        />
      )}
    </>
  );
}

function ActiveVouchers({ vouchers }: { vouchers: Voucher[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow();
  const isOffline = useIsOffline();
  const { getTitle } = useVoucherText();
  const { lines, discount, setDiscount } = useCartStore((state) => state);
  const activeVouchers = listActiveVouchers(vouchers, now);

  function selectVoucher(voucher: Voucher) {
    setDiscount({ kind: 'voucher', voucher });
    if (lines.length > 0) {
      navigation.navigate('Checkout');
    } else {
      showToast(t('loyalty.vouchers.selectedToast', { title: getTitle(voucher) }));
      navigation.navigate('Tabs', { screen: 'Menu' });
    }
  }

  if (activeVouchers.length === 0) return <NoVouchers />;

  const fullWidth = width - 2 * spacing.lg;
  // With several cards, the next one stays partly visible to show that the row scrolls.
  const cardWidth =
    activeVouchers.length === 1
      ? fullWidth
      : Math.min(CARD_WIDTH * fontScale, fullWidth - spacing.lg);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.cards}
    >
      {activeVouchers.map((voucher) => (
        <VoucherCard
          key={voucher.id}
          voucher={voucher}
          now={now}
          isSelected={discount?.kind === 'voucher' && discount.voucher.id === voucher.id}
          onPress={isOffline ? undefined : () => selectVoucher(voucher)}
          style={{ width: cardWidth }}
        />
      ))}
    </ScrollView>
  );
}

function NoVouchers() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding={0}>
      <ListRow
        icon="ticket-outline"
        title={t('loyalty.vouchers.emptyTitle')}
        subtitle={t('loyalty.vouchers.emptyMessage', { amountSen: REFERRAL_VOUCHER_SEN })}
        onPress={() => navigation.navigate('Refer')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the cards reach the screen's edges and keep their shadows unclipped.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
