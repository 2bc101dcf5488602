import { useTranslation } from 'react-i18next';

import { CartBar } from '@/components/cart/CartBar';
import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { GuestState } from '@/components/common/GuestState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ActiveOrderCards } from '@/components/orders/ActiveOrderCards';
import { OrderList } from '@/components/orders/OrderList';
import { useMemberId } from '@/hooks/common/useSession';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';
import { usePastOrders } from '@/hooks/orders/useOrderHistory';

export function OrdersScreen() {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;
  const { data: activeOrders = [] } = useActiveOrders();
  const { query, loadMore, isLoadingMore } = usePastOrders();
  const screenProps = { title: t('orders.title'), navigationIcon: 'none' } as const;

  if (isGuest) {
    return (
      <Screen {...screenProps}>
        <GuestState
          illustration="twoCups"
          title={t('orders.guestTitle')}
          message={t('orders.guestMessage')}
        />
      </Screen>
    );
  }
  if (query.data && activeOrders.length + query.data.length > 0) {
    return (
      <Screen {...screenProps} body="fixed" overlay={<CartBar />}>
        <OrderList
          activeOrders={activeOrders}
          pastOrders={query.data}
          isLoadingMore={isLoadingMore}
          onEndReached={loadMore}
        />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps}>
      <ActiveOrderCards />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={5} />}>
        {() => (
          <BrowseMenuState title={t('orders.emptyTitle')} message={t('orders.emptyMessage')} />
        )}
      </QueryContent>
    </Screen>
  );
}
