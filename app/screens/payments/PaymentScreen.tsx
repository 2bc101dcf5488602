import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { CancelPaymentDialog } from '@/components/payments/CancelPaymentDialog';
import { PaymentPage } from '@/components/payments/PaymentPage';
import { PaymentProgress } from '@/components/payments/PaymentProgress';
import { spacing } from '@/constants/theme';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { usePayment } from '@/hooks/payments/usePayment';
import { usePaymentExit } from '@/hooks/payments/usePaymentExit';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { paymentId, purpose, checkoutUrl } = route.params;
  const { data: payment } = usePayment(paymentId);
  const status = payment?.status ?? 'pending';
  const exit = usePaymentExit({ id: paymentId, purpose, status });
  // The WebView needs the method when it mounts. A new payment has the one that was just selected.
  const selectedMethod = usePreferencesStore((state) => state.paymentMethod);
  const method = payment?.method ?? (checkoutUrl ? selectedMethod : undefined);

  return (
    <Screen
      title={
        payment
          ? t('payments.titleWithAmount', { amountSen: payment.amountSen })
          : t('payments.title')
      }
      navigationIcon="close"
      body="fixed"
      footer={
        <View style={styles.assurance}>
          <Icon name="lock-closed" size={14} tone="success" />
          <Text variant="secondary">{t('payments.secure')}</Text>
        </View>
      }
    >
      {method && status === 'pending' ? (
        <PaymentPage paymentId={paymentId} method={method} checkoutUrl={checkoutUrl} />
      ) : (
        <PaymentProgress step={status === 'pending' ? 'opening' : 'confirming'} />
      )}
      <CancelPaymentDialog
        paymentId={paymentId}
        isVisible={exit.isConfirming}
        onClose={exit.stayOnScreen}
        onLeave={exit.abandonScreen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
