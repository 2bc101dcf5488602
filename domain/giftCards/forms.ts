import { number, object, string, type InferType } from 'yup';

import { parseMobileNumber } from '@/domain/accounts/phone';

import { MAX_GIFT_INPUT_LENGTH, MAX_GIFT_MESSAGE_LENGTH } from './api';
import { GIFT_CARD_AMOUNTS_SEN } from './types';

export const giftAmountSchema = number().required().oneOf(GIFT_CARD_AMOUNTS_SEN);
export const giftMessageSchema = string().max(MAX_GIFT_MESSAGE_LENGTH);

/** With `isGift` false, the card is for the buyer and needs no recipient. */
export function createPurchaseFormSchema(isGift: boolean) {
  return object({
    amountSen: giftAmountSchema,
    recipientPhone: string()
      .defined()
      .test('mobileNumber', (input) => !isGift || parseMobileNumber(input) !== null),
    message: giftMessageSchema.defined(),
  });
}

export type GiftPurchaseForm = InferType<ReturnType<typeof createPurchaseFormSchema>>;

export const giftCodeFormSchema = object({
  code: string().trim().required().max(MAX_GIFT_INPUT_LENGTH),
});
