import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { LinkedOrderField } from '@/components/support/LinkedOrderField';
import { RatingPicker } from '@/components/support/RatingPicker';
import { TopicPicker } from '@/components/support/TopicPicker';
import { MAX_MESSAGE_LENGTH } from '@/domain/support/api';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useTicketForm } from '@/hooks/support/useTicketForm';
import { showToast } from '@/state/toastStore';

export function NewSupportTicketScreen({ navigation, route }: ScreenProps<'NewSupportTicket'>) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const form = useTicketForm({ topic: 'order', text: '', ...route.params });
  const { values, isFeedback, creation } = form;

  const leaveForm = useEffectEvent((ticketId: string) => {
    if (isFeedback) {
      showToast(t('support.feedbackSent'));
      navigation.goBack();
    } else {
      navigation.replace('SupportThread', { ticketId });
    }
  });
  // In an effect, so that DiscardDialog has rendered without a draft before the screen closes.
  useEffect(() => {
    if (creation.data) leaveForm(creation.data.ticketId);
  }, [creation.data]);

  return (
    <Screen
      title={t(isFeedback ? 'support.feedbackTitle' : 'support.askTitle')}
      footer={
        <>
          {creation.error && !isOffline && (
            <Notice tone="error" message={getFailureText(creation.error)} />
          )}
          <Button
            label={t(isFeedback ? 'support.feedbackTitle' : 'support.send')}
            isLoading={creation.isPending}
            disabledReason={isOffline ? t('support.offlineReason') : undefined}
            onPress={form.submit}
          />
        </>
      }
    >
      <SectionHeader title={t('support.topic')} size="small" />
      <TopicPicker value={values.topic} onChange={form.setTopic} />
      {isFeedback && (
        <RatingPicker
          value={values.rating}
          onChange={form.setRating}
          error={form.isRatingMissing ? t('support.ratingRequired') : undefined}
        />
      )}
      {form.canLinkOrder && (
        <LinkedOrderField orderId={values.orderId} onChange={form.setOrderId} />
      )}
      <FormTextField
        control={form.control}
        name="text"
        multiline
        hasCounter
        maxLength={MAX_MESSAGE_LENGTH}
        label={t(isFeedback ? 'support.comment' : 'support.message')}
        placeholder={t(isFeedback ? 'support.commentPlaceholder' : 'support.messagePlaceholder')}
        formatError={() => t('support.messageRequired')}
      />
      <DiscardDialog subject="message" hasChanges={form.hasDraft} />
    </Screen>
  );
}
