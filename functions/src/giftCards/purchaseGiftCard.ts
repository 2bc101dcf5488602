import type { Transaction } from 'firebase-admin/firestore';
import { object, string } from 'yup';

import { parseMobileNumber } from '@/domain/accounts/phone';
import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import { HOUR_MS } from '@/domain/common/time';
import {
  MAX_GIFT_INPUT_LENGTH,
  type PurchaseGiftCardRequest,
  type PurchaseGiftCardResponse,
} from '@/domain/giftCards/api';
import { giftAmountSchema, giftMessageSchema } from '@/domain/giftCards/forms';
import { GIFT_CODE_LENGTH, type GiftCard } from '@/domain/giftCards/types';
import { getFirstName } from '@/domain/loyalty/firstName';
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from '@/domain/payments/types';
import { requireMember, requireUid } from '@/functions/src/common/access';
import { defineCallable, type Caller } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { deriveDocumentId, generateCode } from '@/functions/src/common/hashing';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import { createPaymentRecord } from '@/functions/src/payments/paymentRecord';
import { startPayment } from '@/functions/src/payments/startPayment';
import type { ServerServices } from '@/functions/src/services/types';

const PURCHASE_LIMIT: RateLimit = { name: 'purchaseGiftCard', maxCount: 20, windowMs: HOUR_MS };

const requestSchema = object({
  requestId: documentIdSchema.required(),
  amountSen: giftAmountSchema,
  paymentMethod: string().required().oneOf(PAYMENT_METHODS),
  recipientPhone: string().max(MAX_GIFT_INPUT_LENGTH),
  message: giftMessageSchema,
}).noUnknown();

interface Purchase extends Pick<GiftCard, 'id' | 'amountSen' | 'recipientPhone' | 'message'> {
  method: PaymentMethod;
}

function parsePurchase(buyerId: string, request: PurchaseGiftCardRequest): Purchase {
  const recipientPhone = request.recipientPhone
    ? parseMobileNumber(request.recipientPhone)
    : undefined;
  if (recipientPhone === null) throw new ApiFailure('invalidPhone');
  return {
    // The prefix keeps it apart from an order with the same `requestId` in `payments`.
    id: deriveDocumentId('giftCard', buyerId, request.requestId),
    amountSen: request.amountSen,
    recipientPhone,
    message: request.message?.trim() || undefined,
    method: request.paymentMethod,
  };
}

function isSamePurchase(purchase: Purchase, card: GiftCard, payment: Payment): boolean {
  return (
    purchase.amountSen === card.amountSen &&
    purchase.recipientPhone === card.recipientPhone &&
    purchase.message === card.message &&
    purchase.method === payment.method
  );
}

/** Creates the unpaid card and its payment, unless an earlier request did. */
async function recordPurchase(
  services: ServerServices,
  transaction: Transaction,
  caller: Caller,
  purchase: Purchase,
): Promise<Payment['status']> {
  const reference = getCollection(services.firestore, 'giftCards').doc(purchase.id);
  const buyer = await requireMember(services, caller, transaction);
  const [card, payment] = await Promise.all([
    readDocument(reference, transaction),
    readDocument(getCollection(services.firestore, 'payments').doc(purchase.id), transaction),
  ]);
  if (card && payment) {
    if (!isSamePurchase(purchase, card, payment)) throw new ApiFailure('requestIdReused');
    return payment.status;
  }

  const countPurchase = await checkRateLimit(services, transaction, PURCHASE_LIMIT, buyer.id);
  countPurchase();
  const { method, ...cardFields } = purchase;
  transaction.create(reference, {
    ...cardFields,
    code: generateCode(GIFT_CODE_LENGTH),
    buyerId: buyer.id,
    senderName: getFirstName(buyer.name),
    isGift: purchase.recipientPhone !== undefined,
    status: 'pendingPayment',
    createdAt: services.clock.now(),
  });
  createPaymentRecord(services, transaction, {
    id: purchase.id,
    purpose: 'giftCard',
    userId: buyer.id,
    amountSen: purchase.amountSen,
    method,
  });
  return 'pending';
}

export const purchaseGiftCard = defineCallable(
  requestSchema,
  async (services, caller, request): Promise<PurchaseGiftCardResponse> => {
    const purchase = parsePurchase(requireUid(caller), request);
    const paymentStatus = await services.firestore.runTransaction((transaction) =>
      recordPurchase(services, transaction, caller, purchase),
    );
    if (paymentStatus !== 'pending') return { giftCardId: purchase.id, paymentStatus };
    const { checkoutUrl } = await startPayment(services, purchase.id);
    return { giftCardId: purchase.id, paymentStatus, checkoutUrl };
  },
);
