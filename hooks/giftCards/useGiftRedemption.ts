import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { giftCodeFormSchema } from '@/domain/giftCards/forms';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { playHaptic } from '@/services/haptics';

/** The form that redeems a typed gift card code. */
export function useGiftRedemption() {
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(giftCodeFormSchema),
    defaultValues: { code: '' },
  });
  const redemption = useCallable('redeemGiftCard', {
    onSuccess() {
      reset();
      Keyboard.dismiss();
      playHaptic('success');
    },
  });

  function submitCode() {
    // The keyboard's return key stays enabled while the button is not.
    if (isOffline || redemption.isPending) return;
    void handleSubmit((request) => redemption.mutate(request))();
  }

  return {
    control,
    isSubmitting: redemption.isPending,
    redeemedSen: redemption.data?.amountSen,
    failureText: redemption.error ? getFailureText(redemption.error) : undefined,
    submitCode,
  };
}

export type GiftRedemptionState = ReturnType<typeof useGiftRedemption>;
