import { number, object, string, type InferType } from 'yup';

import { parseMobileNumber } from '@/domain/accounts/phone';

import { MAX_GIFT_INPUT_LENGTH, MAX_GIFT_MESSAGE_LENGTH } from './api';
import { GIFT_CARD_AMOUNTS_SEN } from './types';

/** Validate with the context `{ isGift }`: a card for oneself needs no recipient. */
export const giftPurchaseFormSchema = object({
  amountSen: number().required().oneOf(GIFT_CARD_AMOUNTS_SEN),
  recipientPhone: string()
    .defined()
    .when('$isGift', {
      is: true,
      then: (schema) => schema.test('mobileNumber', (input) => parseMobileNumber(input) !== null),
    }),
  message: string().defined().max(MAX_GIFT_MESSAGE_LENGTH),
});

export type GiftPurchaseForm = InferType<typeof giftPurchaseFormSchema>;

export const giftCodeFormSchema = object({
  code: string().trim().required().max(MAX_GIFT_INPUT_LENGTH),
});
