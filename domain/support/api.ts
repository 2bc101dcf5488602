import { number, object, string, type InferType } from 'yup';

import { documentIdSchema, type EmptyObject, type Endpoint } from '@/domain/common/api';

import { SUPPORT_TOPICS } from './types';

// Together these keep a ticket below Firestore's 1 MiB document limit.
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_THREAD_LENGTH = 100;

export const MAX_RATING = 5;

const textSchema = string().defined().max(MAX_MESSAGE_LENGTH);
const NOT_BLANK = /\S/;

/** Feedback needs a rating and may have no text. Every other topic needs text. */
export const ticketFormSchema = object({
  topic: string().required().oneOf(SUPPORT_TOPICS),
  text: textSchema.when('topic', ([topic], schema) =>
    topic === 'feedback' ? schema : schema.matches(NOT_BLANK),
  ),
  orderId: documentIdSchema,
  rating: number()
    .integer()
    .min(1)
    .max(MAX_RATING)
    .when('topic', ([topic], schema) => (topic === 'feedback' ? schema.required() : schema)),
});

export type TicketForm = InferType<typeof ticketFormSchema>;

export const createSupportTicketSchema = ticketFormSchema
  .shape({ requestId: documentIdSchema.required() })
  .noUnknown();

export const sendSupportMessageSchema = object({
  requestId: documentIdSchema.required(),
  ticketId: documentIdSchema.required(),
  text: textSchema.matches(NOT_BLANK),
}).noUnknown();

export interface SupportApi {
  createSupportTicket: Endpoint<InferType<typeof createSupportTicketSchema>, { ticketId: string }>;
  sendSupportMessage: Endpoint<InferType<typeof sendSupportMessageSchema>, EmptyObject>;
}

export type SupportFailureReason = 'threadFull';
