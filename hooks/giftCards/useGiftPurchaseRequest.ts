import { useMutation } from '@tanstack/react-query';

import { isOutcomeUnknown } from '@/domain/api';
import type { PurchaseGiftCardRequest, PurchaseGiftCardResponse } from '@/domain/giftCards/api';
import { useRuntime } from '@/hooks/common/useRuntime';

export type GiftPurchase = Omit<PurchaseGiftCardRequest, 'requestId'>;

const PURCHASE_FIELDS = ['amountSen', 'paymentMethod', 'recipientPhone', 'message'] as const;

/**
 * Sends `purchaseGiftCard`. The request is stored until it gets a definitive response, so that
 * repeating a purchase whose response was lost returns the same card, also after a restart.
 */
export function useGiftPurchaseRequest() {
  const { services, stores } = useRuntime();
  const forgetRequest = () => stores.giftPurchase.setState({ unansweredRequest: undefined });

  async function sendRequest(request: PurchaseGiftCardRequest): Promise<PurchaseGiftCardResponse> {
    await stores.giftPurchase.setState({ unansweredRequest: request });
    try {
      const response = await services.backend.call('purchaseGiftCard', request);
      await forgetRequest();
      return response;
    } catch (error) {
      if (!isOutcomeUnknown(error)) await forgetRequest();
      throw error;
    }
  }

  async function sendPurchase(purchase: GiftPurchase): Promise<PurchaseGiftCardResponse> {
    const stored = stores.giftPurchase.getState().unansweredRequest;
    if (stored && PURCHASE_FIELDS.every((field) => stored[field] === purchase[field])) {
      const response = await sendRequest(stored);
      // A payment that timed out meanwhile bought nothing, so the purchase starts again.
      if (response.paymentStatus !== 'failed') return response;
    }
    return sendRequest({ ...purchase, requestId: services.createUniqueId() });
  }

  return { request: useMutation({ mutationFn: sendPurchase }), forgetRequest };
}
