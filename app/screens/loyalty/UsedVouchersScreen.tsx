import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { ListContent } from '@/components/common/ListContent';
import { PagedCardList } from '@/components/common/PagedCardList';
import { Screen } from '@/components/common/Screen';
import { ScrollArea } from '@/components/common/ScrollArea';
import { VoucherCard } from '@/components/loyalty/VoucherCard';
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
      <ScrollArea>
        <BrowseMenuState
          illustration="fruitGroup"
          title={t('loyalty.vouchers.pastEmptyTitle')}
          message={t('loyalty.vouchers.pastEmptyMessage')}
        />
      </ScrollArea>
    );
  }

  return (
    <Screen title={t('loyalty.vouchers.pastTitle')} body="fixed">
      <ListContent query={query}>{renderVouchers}</ListContent>
    </Screen>
  );
}
