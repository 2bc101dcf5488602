import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { ticketFormSchema, type TicketForm } from '@/domain/support/api';
import { useCallable } from '@/hooks/common/useCallable';

import { useRequestId } from './useRequestId';

export function useTicketForm(defaultValues: TicketForm) {
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: yupResolver(ticketFormSchema),
    defaultValues,
  });
  const [topic, text, orderId, rating] = useWatch({
    control,
    name: ['topic', 'text', 'orderId', 'rating'],
  });
  const { getRequestId } = useRequestId();
  const creation = useCallable('createSupportTicket');
  const isFeedback = topic === 'feedback';
  const canLinkOrder = isFeedback || topic === 'order';

  const submit = handleSubmit((values) => {
    // A field that the topic hides keeps its value, in case the member switches back.
    const request = {
      ...values,
      orderId: canLinkOrder ? orderId : undefined,
      rating: isFeedback ? rating : undefined,
    };
    creation.mutate({ ...request, requestId: getRequestId(request) });
  });

  return {
    control,
    values: { topic, orderId, rating },
    isFeedback,
    canLinkOrder,
    isRatingMissing: formState.errors.rating !== undefined,
    hasDraft: text.trim() !== '' && !creation.isSuccess,
    setTopic(nextTopic: TicketForm['topic']) {
      setValue('topic', nextTopic);
      clearErrors();
    },
    setOrderId: (nextOrderId?: string) => setValue('orderId', nextOrderId),
    setRating: (nextRating: number) => setValue('rating', nextRating, { shouldValidate: true }),
    submit,
    creation,
  };
}
