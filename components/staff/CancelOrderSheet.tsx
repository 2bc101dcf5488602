import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { OptionTile } from '@/components/common/OptionTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { MAX_CANCEL_REASON_LENGTH } from '@/domain/orders/api';
import { CANCEL_CHOICES, cancelFormSchema, type CancelFormValues } from '@/domain/staff/cancelForm';
import type { QueueEntry } from '@/domain/staff/queue';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { showToast } from '@/state/toastStore';

interface CancelOrderSheetProps {
  entry: QueueEntry;
  onClose(): void;
}

export function CancelOrderSheet({ entry, onClose }: CancelOrderSheetProps) {
  const { t } = useTranslation();
  const { id: orderId, pickupNumber } = entry;
  const getFailureText = useFailureText();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(cancelFormSchema) });
  const { field: choiceField } = useController({ control, name: 'choice' });
  const cancellation = useCallable('cancelOrder', {
    onSuccess() {
      onClose();
      showToast(t('staff.cancel.done', { pickupNumber }));
    },
  });

  function submitCancellation({ choice, otherReason }: CancelFormValues) {
    cancellation.mutate({ orderId, reason: choice === 'other' ? otherReason : choice });
  }

  function closeUnlessPending() {
    if (!cancellation.isPending) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('staff.cancel.title', { pickupNumber })}
      onClose={closeUnlessPending}
      footer={
        <>
          {choiceField.value === 'other' && (
            <FormTextField
              control={control}
              name="otherReason"
              label={t('staff.cancel.otherReason')}
              formatError={() => t('staff.cancel.writeReason')}
              maxLength={MAX_CANCEL_REASON_LENGTH}
              autoFocus
            />
          )}
          {cancellation.error && (
            <Notice tone="error" message={getFailureText(cancellation.error)} />
          )}
          <Button
            variant="danger"
            label={t('staff.cancel.confirm')}
            disabledReason={choiceField.value ? undefined : t('staff.cancel.chooseReason')}
            isLoading={cancellation.isPending}
            onPress={handleSubmit(submitCancellation)}
          />
        </>
      }
    >
      <Text tone="secondaryText">{t('staff.cancel.message')}</Text>
      <View role="radiogroup" style={styles.choices}>
        {CANCEL_CHOICES.map((choice) => (
          <OptionTile
            key={choice}
            layout="list"
            label={t(`staff.cancel.reasons.${choice}`)}
            isSelected={choice === choiceField.value}
            onPress={() => choiceField.onChange(choice)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
