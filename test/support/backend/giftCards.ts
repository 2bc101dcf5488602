import { randomUUID } from 'node:crypto';

import type { PurchaseGiftCardRequest } from '@/domain/giftCards/api';
import type { GiftCard } from '@/domain/giftCards/types';
import { waitUntil } from '@/test/support/waitUntil';

import { listDocuments, readDocument } from './documents';
import { callAs, submitPayment } from './requests';

/** Starts the purchase of a RM50 card, and returns the ID of the card and its payment. */
export async function startGiftPurchase(
  buyer: { id: string },
  overrides: Partial<PurchaseGiftCardRequest> = {},
): Promise<string> {
  const { giftCardId } = await callAs(buyer, 'purchaseGiftCard', {
    requestId: randomUUID(),
    amountSen: 5000,
    paymentMethod: 'card',
    ...overrides,
  });
  return giftCardId;
}

/** Buys and pays for a card through the real callable and the fake Airwallex server. */
export async function createGiftCard(
  ...parameters: Parameters<typeof startGiftPurchase>
): Promise<GiftCard> {
  const giftCardId = await startGiftPurchase(...parameters);
  await submitPayment(giftCardId);
  return waitUntil(async () => {
    const card = await readDocument('giftCards', giftCardId);
    return card?.status === 'pendingPayment' ? undefined : card;
  });
}

/** Waits for the buyer's pending payment, and submits the hosted page with `outcome`. */
export async function submitGiftPayment(
  buyer: { id: string },
  outcome: 'succeeded' | 'declined' = 'succeeded',
): Promise<void> {
  const payment = await waitUntil(async () =>
    (await listDocuments('payments', 'userId', buyer.id)).find(
      ({ status }) => status === 'pending',
    ),
  );
  await submitPayment(payment.id, outcome);
}
