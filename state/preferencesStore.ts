import { boolean, object, string } from 'yup';

import { LANGUAGES, type Language } from '@/domain/common/language';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payments/types';
import type { KeyValueStorage } from '@/services/device/types';

import { createPersistedStore } from './createPersistedStore';

interface Preferences {
  selectedStoreId?: string;
  paymentMethod: PaymentMethod;
  /** Absent while the language follows the phone. */
  language?: Language;
  hasAskedForPush: boolean;
}

export interface PreferencesState extends Preferences {
  update(changes: Partial<Preferences>): void;
}

const storedPreferencesSchema = object({
  selectedStoreId: string(),
  paymentMethod: string().oneOf(PAYMENT_METHODS).required(),
  language: string().oneOf(LANGUAGES),
  hasAskedForPush: boolean(),
});

/** This device's preferences. They survive sign-out. */
export function createPreferencesStore(storage: KeyValueStorage) {
  const isValid = (stored: unknown) =>
    storedPreferencesSchema.isValidSync(stored, { strict: true });
  return createPersistedStore<PreferencesState>(
    { name: 'preferences', storage, isValid },
    (set) => ({
      paymentMethod: 'tng',
      hasAskedForPush: false,
      update: (changes) => set(changes),
    }),
  );
}
