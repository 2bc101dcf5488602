import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DiscountSelector } from '@/components/loyalty/DiscountSelector';
import { ReorderChangesNotice } from '@/components/orders/ReorderChangesNotice';
import { PaymentMethodPicker } from '@/components/payments/PaymentMethodPicker';
import { spacing } from '@/constants/theme';
import { calculatePointsEarned, MINIMUM_CHARGE_SEN } from '@/domain/cart/totals';
import { formatSen } from '@/domain/common/money';
import type { ReorderChange } from '@/domain/orders/reorder';
import type { Placement } from '@/hooks/cart/usePlaceOrder';
import type { PricedCart } from '@/hooks/cart/usePricedCart';
import { useQuote } from '@/hooks/cart/useQuote';
import { useMemberId } from '@/hooks/common/useSession';

import { CartLinesCard } from './CartLinesCard';
import { CheckoutFailure } from './CheckoutFailure';
import { PickupCard } from './PickupCard';
import type { PickupTimeProps } from './PickupTimeSheet';
import { TotalsCard } from './TotalsCard';

interface CheckoutFormProps extends PickupTimeProps {
  cart: PricedCart;
  placement: Placement;
  /** True from the tap on "Place order" until the order has been read. */
  isBusy: boolean;
  reorderChanges: ReorderChange[];
}

export function CheckoutForm({
  cart,
  placement,
  isBusy,
  reorderChanges,
  ...pickupTime
}: CheckoutFormProps) {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;
  const { quote, blockingReason, ...preview } = useQuote(cart, pickupTime.pickupAt);
  // The order reserves gift balance and points before it is answered, which would move the preview.
  const totals = (isBusy && placement.submittedTotals) || preview.totals;
  const pointCount = calculatePointsEarned(totals);

  const memberFooter = (
    <>
      {!blockingReason && <CheckoutFailure error={placement.error} />}
      <Button
        label={t('cart.placeOrder')}
        amount={formatSen(totals.paidSen)}
        isLoading={isBusy}
        isDisabled={!quote}
        disabledReason={isBusy ? undefined : blockingReason}
        onPress={() => quote && placement.placeOrder(quote)}
      />
    </>
  );

  return (
    <Screen
      title={t(isGuest ? 'cart.cartTitle' : 'cart.title')}
      footer={isGuest ? <GuestFooter /> : memberFooter}
    >
      <View style={[styles.sections, isBusy && styles.locked]}>
        <ReorderChangesNotice changes={reorderChanges} />
        <PickupCard {...pickupTime} />
        <CartLinesCard entries={cart.entries} />
        <DiscountSelector lines={cart.availableLines} />
        {!isGuest && totals.paidSen > 0 && <PaymentMethodPicker />}
        <TotalsCard
          totals={totals}
          isReward={preview.isReward}
          totalLabel={t('cart.totals.toPay')}
          totalHint={
            pointCount > 0 ? t('cart.totals.pointsToEarn', { count: pointCount }) : undefined
          }
          footnote={
            preview.isRaisedToMinimum
              ? t('cart.totals.minimumCharge', { minimumSen: MINIMUM_CHARGE_SEN })
              : undefined
          }
        />
      </View>
    </Screen>
  );
}

function GuestFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="secondary" align="center">
        {t('cart.signInHint')}
      </Text>
      <Button label={t('cart.checkout')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
