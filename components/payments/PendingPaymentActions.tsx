import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/common/useIsOffline';

import { CancelPaymentDialog } from './CancelPaymentDialog';

/** "Continue payment" and "Cancel" for an order that is `pendingPayment`. */
export function PendingPaymentActions({
  orderId,
  isCompact,
}: {
  orderId: string;
  isCompact?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        label={t('common.cancel')}
        variant="outline"
        isCompact={isCompact}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
        style={styles.cancel}
      />
      <Button
        label={t('payments.continue')}
        isCompact={isCompact}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('Payment', { paymentId: orderId, purpose: 'order' })}
        style={styles.continue}
      />
      <CancelPaymentDialog
        paymentId={orderId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  cancel: { flexGrow: 1 },
  continue: { flexGrow: 3, maxWidth: '100%' },
});
