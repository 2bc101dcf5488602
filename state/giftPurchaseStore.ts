import { object } from 'yup';

import type { PurchaseGiftCardRequest } from '@/domain/giftCards/api';
import type { KeyValueStorage } from '@/services/device/types';

import { createPersistedStore } from './createPersistedStore';

export interface GiftPurchaseState {
  /** A request that was sent and has had no definitive response. */
  unansweredRequest?: PurchaseGiftCardRequest;
}

/** Kept in secure storage, because the request holds the recipient's phone number. */
export function createGiftPurchaseStore(secureStorage: KeyValueStorage) {
  const isValid = (stored: unknown) => object().isValidSync(stored);
  return createPersistedStore<GiftPurchaseState>(
    { name: 'giftPurchase', storage: secureStorage, isValid },
    () => ({}),
  );
}
