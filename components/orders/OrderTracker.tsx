import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { PendingPaymentActions } from '@/components/payments/PendingPaymentActions';
import { spacing } from '@/constants/theme';
import { isFinalStatus } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useStatusText } from '@/hooks/orders/useStatusText';
import { useReadyEffects } from '@/hooks/orders/useReadyEffects';
import { useReorder } from '@/hooks/orders/useReorder';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { useScrollFade } from '@/hooks/theme/useScrollFade';

import { CancelOrderAction } from './CancelOrderAction';
import { CollectedCard } from './CollectedCard';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderStoreCard } from './OrderStoreCard';
import { OrderTotalsCard } from './OrderTotalsCard';
import { PickupPass } from './PickupPass';
import { RefundCard } from './RefundCard';
import { ReorderButton } from './ReorderButton';
import { StartNowButton } from './StartNowButton';
import { PHASE_APPEARANCE, TRACKING_CARD_OVERLAP, TrackingHeader } from './TrackingHeader';

export function OrderTracker({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { gradients } = useAppTheme();
  const isOffline = useIsOffline();
  const { onScroll, opacity } = useScrollFade(0, spacing.lg);
  const statusText = useStatusText(order);
  const reorder = useReorder(order);
  useAnnounceOnChange(statusText.headline);
  useReadyEffects(order.status === 'ready');

  // The code of a ready order and the outcome of a final one are at the top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (order.status === 'ready' || isFinalStatus(order.status))
      scrollRef.current?.scrollTo({ y: 0 });
  }, [order.status]);

  function renderFooter() {
    if (statusText.phase === 'pendingPayment') return <PendingPaymentActions orderId={order.id} />;
    if (statusText.phase === 'scheduled') return <StartNowButton orderId={order.id} />;
    return isFinalStatus(order.status) ? (
      <ReorderButton reorder={reorder} icon="repeat" />
    ) : undefined;
  }
  const footer = renderFooter();
  const [headerColor] = gradients[PHASE_APPEARANCE[statusText.phase].gradient];
  const receiptLink = (
    <>
      <Divider />
      <Button
        variant="text"
        icon="receipt-outline"
        isCompact
        label={t('orders.receipt.view')}
        onPress={() => navigation.navigate('OrderReceipt', { orderId: order.id }, { pop: true })}
      />
    </>
  );

  return (
    <Screen body="fixed" statusBarStyle="light" footer={footer}>
      <Animated.ScrollView
        ref={scrollRef}
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <TrackingHeader order={order} statusText={statusText} />
        <View style={[styles.cards, { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) }]}>
          <StatusCard order={order} />
          {isOffline && order.isActive && order.pickupNumber ? (
            <Notice icon="cloud-offline" message={t('orders.lastKnownStatus')} />
          ) : null}
          <OrderStoreCard order={order} />
          <OrderLinesCard
            lines={order.lines}
            footer={order.status !== 'pendingPayment' && receiptLink}
          />
          <CancelOrderAction order={order} />
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarFill,
          { height: insets.top, backgroundColor: headerColor, opacity },
        ]}
      />
    </Screen>
  );
}

function StatusCard({ order }: { order: Order }) {
  switch (order.status) {
    case 'pendingPayment':
      return <OrderTotalsCard order={order} />;
    case 'paid':
    case 'preparing':
    case 'ready':
      return <PickupPass order={order} />;
    case 'collected':
      return <CollectedCard order={order} />;
    case 'failed':
    case 'cancelled':
      return <RefundCard order={order} />;
  }
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, marginTop: -TRACKING_CARD_OVERLAP, paddingHorizontal: spacing.lg },
  // Keeps the light status bar legible once the header has scrolled away.
  statusBarFill: { position: 'absolute', top: 0, width: '100%' },
});
