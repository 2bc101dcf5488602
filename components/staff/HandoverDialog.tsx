import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { QueueEntry } from '@/domain/staff/queue';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

import { OrderSummary } from './OrderSummary';

interface HandoverDialogProps {
  entry: QueueEntry;
  onCancel(): void;
  onHandedOver(): void;
}

export function HandoverDialog({ entry, onCancel, onHandedOver }: HandoverDialogProps) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const handover = useCallable('handOverOrder', {
    onSuccess({ pickupNumber }) {
      onHandedOver();
      playHaptic('success');
      showToast(t('staff.handover.done', { pickupNumber }));
    },
    onError: () => playHaptic('error'),
  });

  return (
    <ConfirmDialog
      isVisible
      icon="bag-check"
      title={t('staff.handover.confirmTitle')}
      message={t('staff.handover.confirmMessage')}
      confirmLabel={t('staff.handover.confirm')}
      isLoading={handover.isPending}
      errorText={handover.error ? getFailureText(handover.error) : undefined}
      onConfirm={() => handover.mutate({ orderId: entry.id })}
      onCancel={onCancel}
    >
      <OrderSummary order={entry} />
    </ConfirmDialog>
  );
}
