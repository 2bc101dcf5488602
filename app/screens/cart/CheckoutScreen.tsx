import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CheckoutForm } from '@/components/cart/CheckoutForm';
import { PendingCheckout } from '@/components/cart/PendingCheckout';
import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { usePendingOrder } from '@/hooks/cart/usePendingOrder';
import { usePlaceOrder } from '@/hooks/cart/usePlaceOrder';
import { usePricedCart } from '@/hooks/cart/usePricedCart';
import { useMenuQuery } from '@/hooks/common/useCatalog';
import { useRuntime } from '@/hooks/common/useRuntime';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { checkout } = useRuntime().stores;
  const menuQuery = useMenuQuery();
  const cart = usePricedCart();
  const placement = usePlaceOrder();
  const { order: pendingOrder, isUnsettled } = usePendingOrder();
  // Kept here, so that the choice survives a failed payment.
  const [pickupAt, setPickupAt] = useState<Date>();

  useEffect(() => () => void checkout.setState({ paymentFailure: undefined }), [checkout]);

  if (pendingOrder?.status === 'pendingPayment') return <PendingCheckout order={pendingOrder} />;
  if (cart?.entries.length) {
    return (
      <CheckoutForm
        cart={cart}
        placement={placement}
        isBusy={placement.isPlacing || isUnsettled}
        reorderChanges={route.params?.reorderChanges ?? []}
        pickupAt={pickupAt}
        onPickupAtChange={setPickupAt}
      />
    );
  }
  return (
    <Screen title={t('cart.cartTitle')}>
      <QueryContent query={menuQuery} skeleton={<ListSkeleton />}>
        {() => <BrowseMenuState title={t('cart.emptyTitle')} message={t('cart.emptyMessage')} />}
      </QueryContent>
    </Screen>
  );
}
