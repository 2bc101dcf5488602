import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePayment } from '@/hooks/payments/usePayment';
import { playHaptic } from '@/services/haptics';

/** Opens a gift card's payment page and, back on this screen, opens the card once it is paid. */
export function useGiftPayment(onPaid: () => void) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [paymentId, setPaymentId] = useState<string>();
  const { data: payment } = usePayment(paymentId);

  const shownCardId = useRef<string>(undefined);
  const showPaidCard = useEffectEvent((giftCardId: string) => {
    if (shownCardId.current === giftCardId) return;
    shownCardId.current = giftCardId;
    onPaid();
    playHaptic('success');
    navigation.navigate('GiftCardDetail', { giftCardId });
  });
  const paidCardId = isFocused && payment?.status === 'succeeded' ? payment.id : undefined;
  useEffect(() => {
    if (paidCardId) showPaidCard(paidCardId);
  }, [paidCardId]);

  return {
    failureReason: payment?.status === 'failed' ? payment.failureReason : undefined,
    /** Pass undefined to stop watching, which also clears `failureReason`. */
    watchPayment: setPaymentId,
    openPaymentPage(id: string, checkoutUrl?: string) {
      navigation.navigate('Payment', { paymentId: id, purpose: 'giftCard', checkoutUrl });
    },
  };
}
