import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { PagedCardList } from '@/components/loyalty/PagedCardList';
import { VoucherCard } from '@/components/loyalty/VoucherCard';
import { spacing } from '@/constants/theme';
import type { Voucher } from '@/domain/loyalty/types';
import { isVoucherActive } from '@/domain/loyalty/vouchers';
import { useNow } from '@/hooks/common/useNow';
import { usePagedVouchers } from '@/hooks/loyalty/useVouchers';

export function UsedVouchersScreen({ navigation }: ScreenProps<'UsedVouchers'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { query, loadMore, isLoadingMore } = usePagedVouchers();

  function renderVoucher({ item: voucher }: { item: Voucher }) {
    const orderId = voucher.usedOrderId;
    const openOrder = orderId ? () => navigation.navigate('OrderReceipt', { orderId }) : undefined;
    return <VoucherCard voucher={voucher} now={now} onPress={openOrder} />;
  }

  function renderVouchers(vouchers: Voucher[]) {
    const pastVouchers = vouchers.filter((voucher) => !isVoucherActive(voucher, now));
    return pastVouchers.length > 0 ? (
      <PagedCardList
        label={t('loyalty.vouchers.pastTitle')}
        data={pastVouchers}
        renderItem={renderVoucher}
        onEndReached={loadMore}
        isLoadingMore={isLoadingMore}
      />
    ) : (
      <EmptyState
        illustration="fruitGroup"
        title={t('loyalty.vouchers.pastEmptyTitle')}
        message={t('loyalty.vouchers.pastEmptyMessage')}
        actionLabel={t('common.browseMenu')}
        onActionPress={() => navigation.popTo('Tabs', { screen: 'Menu' })}
      />
    );
  }

  return (
    <Screen title={t('loyalty.vouchers.pastTitle')} body="fixed">
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <ListSkeleton />
          </View>
        }
      >
        {renderVouchers}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
