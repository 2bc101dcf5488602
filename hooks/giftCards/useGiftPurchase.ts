import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createPurchaseFormSchema, type GiftPurchaseForm } from '@/domain/giftCards/forms';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useFailureText } from '@/hooks/common/useFailureText';

import { useGiftPayment } from './useGiftPayment';
import { useGiftPurchaseRequest } from './useGiftPurchaseRequest';

const DEFAULT_VALUES: GiftPurchaseForm = { amountSen: 5000, recipientPhone: '', message: '' };

/** The purchase form and its payment. With `isGift` false, the recipient and message are ignored. */
export function useGiftPurchase(isGift: boolean) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const paymentMethod = usePreferencesStore((state) => state.paymentMethod);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(createPurchaseFormSchema(isGift)),
    defaultValues: DEFAULT_VALUES,
  });
  const [amountSen, ...typedTexts] = useWatch({
    control,
    name: ['amountSen', 'recipientPhone', 'message'],
  });
  const { request, forgetRequest } = useGiftPurchaseRequest();
  const { failureReason, watchPayment, openPaymentPage } = useGiftPayment(() => reset());

  const submitPurchase = handleSubmit(({ amountSen, ...giftFields }) => {
    watchPayment(undefined);
    request.mutate(
      { amountSen, paymentMethod, ...(isGift && giftFields) },
      {
        onSuccess({ giftCardId, checkoutUrl }) {
          watchPayment(giftCardId);
          if (checkoutUrl) openPaymentPage(giftCardId, checkoutUrl);
        },
      },
    );
  });

  function resumePayment(paymentId: string) {
    // The member now knows about the purchase, so an identical one is a second card.
    void forgetRequest();
    request.reset();
    watchPayment(paymentId);
    openPaymentPage(paymentId);
  }

  return {
    control,
    amountSen,
    paymentMethod,
    hasTypedText: typedTexts.some(Boolean),
    isSubmitting: request.isPending,
    failureText: request.error
      ? getFailureText(request.error)
      : failureReason && t(`giftCards.purchase.failures.${failureReason}`),
    submitPurchase: () => void submitPurchase(),
    resumePayment,
  };
}

export type GiftPurchaseState = ReturnType<typeof useGiftPurchase>;
