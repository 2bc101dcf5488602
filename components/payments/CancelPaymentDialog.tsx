import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';

interface CancelPaymentDialogProps {
  paymentId: string;
  isVisible: boolean;
  onClose: () => void;
  /** Offered once cancelling has failed, so that the member is never held on a screen. */
  onLeave?: () => void;
}

export function CancelPaymentDialog({
  paymentId,
  isVisible,
  onClose,
  onLeave,
}: CancelPaymentDialogProps) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const { mutate, reset, isPending, error } = useCallable('cancelPayment', { onSuccess: onClose });
  const shouldOfferLeave = error !== null && onLeave !== undefined;

  function closeDialog() {
    reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="card"
      isDestructive={!shouldOfferLeave}
      isLoading={isPending}
      title={t('payments.cancel.title')}
      message={t('payments.cancel.message')}
      errorText={error ? getFailureText(error) : undefined}
      confirmLabel={t(shouldOfferLeave ? 'payments.cancel.leave' : 'payments.cancel.confirm')}
      cancelLabel={t('payments.cancel.keep')}
      onConfirm={shouldOfferLeave ? onLeave : () => mutate({ paymentId })}
      onCancel={closeDialog}
    />
  );
}
