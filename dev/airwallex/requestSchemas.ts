import { date, number, object, string } from 'yup';

import { toRinggit, toSen } from '@/functions/src/services/airwallex/resources';

const identifierSchema = string().strict().required().max(64);

const amountSchema = number()
  .strict()
  .positive()
  .test(
    'precision',
    '${path} must have at most two decimals',
    (amount) => amount === undefined || toRinggit(toSen(amount)) === amount,
  );

export const createIntentSchema = object({
  request_id: identifierSchema,
  merchant_order_id: identifierSchema,
  amount: amountSchema.required(),
  currency: string().strict().required().length(3),
  descriptor: string().strict().max(32),
  return_url: string().strict(),
}).required();

export const cancelIntentSchema = object({ request_id: identifierSchema }).required();

export const createRefundSchema = object({
  request_id: identifierSchema,
  payment_intent_id: identifierSchema,
  amount: amountSchema,
  reason: string().strict().max(128),
}).required();

export const listQuerySchema = object({
  merchant_order_id: string(),
  payment_intent_id: string(),
  status: string(),
  from_created_at: date(),
  to_created_at: date(),
  page_num: number().integer().min(0).default(0),
  page_size: number().integer().min(1).default(10),
});
