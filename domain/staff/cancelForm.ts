import { object, string, type InferType } from 'yup';

import { CANCEL_REASON_CODES, MAX_CANCEL_REASON_LENGTH } from '@/domain/orders/api';

export const CANCEL_CHOICES = [...CANCEL_REASON_CODES, 'other'] as const;

export const cancelFormSchema = object({
  choice: string().oneOf(CANCEL_CHOICES).required(),
  otherReason: string()
    .trim()
    .max(MAX_CANCEL_REASON_LENGTH)
    .default('')
    .when('choice', { is: 'other', then: (schema) => schema.required() }),
});

export type CancelFormValues = InferType<typeof cancelFormSchema>;
