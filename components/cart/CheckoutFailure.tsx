import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useCheckoutStore } from '@/hooks/cart/useCheckoutStore';
import { useFailureText } from '@/hooks/common/useFailureText';
import { mayOrderExist } from '@/state/orderSubmission';

/** Why the last attempt to order did not succeed: its payment, or else `error` from placing it. */
export function CheckoutFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const paymentFailure = useCheckoutStore((state) => state.paymentFailure);

  if (paymentFailure) {
    const tone = paymentFailure === 'cancelled' ? 'info' : 'error';
    return <Notice tone={tone} message={t(`payments.failures.${paymentFailure}`)} />;
  }
  if (mayOrderExist(error)) return <Notice tone="warning" message={t('cart.unconfirmed')} />;
  return error && <Notice tone="error" message={getFailureText(error)} />;
}
