import { array, number, object, string, type Schema } from 'yup';

import { getSelectionKey, MAX_ADD_ON_QUANTITY } from '@/domain/cart/selection';
import { documentIdSchema } from '@/domain/common/api';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY, type PlaceOrderRequest } from '@/domain/orders/api';
import { PAYMENT_METHODS } from '@/domain/payments/types';
import { deriveDocumentId } from '@/functions/src/common/hashing';

const MAX_ID_LENGTH = 128;
const MAX_CHOICE_COUNT = 30;

const identifierSchema = string().max(MAX_ID_LENGTH).required();
const amountSenSchema = number().integer().min(0);

export const requestIdSchema = identifierSchema;

const addOnSchema = object({
  choiceId: identifierSchema,
  qty: number().integer().min(0).max(MAX_ADD_ON_QUANTITY).required(),
});

const lineSchema = object({
  itemId: documentIdSchema.required(),
  sizeCode: identifierSchema,
  choiceIds: array(identifierSchema).max(MAX_CHOICE_COUNT).required(),
  addOns: array(addOnSchema.required()).max(MAX_CHOICE_COUNT).required(),
  qty: number().integer().min(1).max(MAX_LINE_QUANTITY).required(),
});

export const placeOrderSchema: Schema<PlaceOrderRequest> = object({
  requestId: requestIdSchema,
  storeId: documentIdSchema.required(),
  lines: array(lineSchema.required()).min(1).max(MAX_LINE_COUNT).required(),
  paymentMethod: string().oneOf(PAYMENT_METHODS).required(),
  expectedPaidSen: amountSenSchema.required(),
  expectedTotalSen: amountSenSchema,
  voucherCode: string().max(MAX_ID_LENGTH),
  rewardId: documentIdSchema,
  pickupAt: string().max(MAX_ID_LENGTH).datetime({ allowOffset: true }),
}).noUnknown();

/** Equal for two requests with the same payload, whatever the order of their JSON keys. */
export function hashRequest(request: PlaceOrderRequest): string {
  return deriveDocumentId(
    JSON.stringify([
      request.storeId,
      request.lines.map((line) => [getSelectionKey(line), line.qty]),
      request.paymentMethod,
      request.expectedPaidSen,
      request.expectedTotalSen,
      request.voucherCode,
      request.rewardId,
      request.pickupAt,
    ]),
  );
}
