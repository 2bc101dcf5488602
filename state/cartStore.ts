import { array, number, object, string } from 'yup';

import { addLine, replaceLine, setLineQuantity } from '@/domain/cart/cartLines';
import type { Voucher } from '@/domain/loyalty/types';
import type { CartLine } from '@/domain/orders/types';
import type { KeyValueStorage } from '@/services/device/types';

import { createPersistedStore } from './createPersistedStore';

export type CartDiscount =
  { kind: 'voucher'; voucher: Voucher } | { kind: 'reward'; rewardId: string };

export interface CartState {
  /** No two lines have the same `getSelectionKey`, which is therefore a line's key. */
  lines: CartLine[];
  discount?: CartDiscount;
  /** Returns false, and changes nothing, if the cart would exceed its limits. */
  addLine(line: CartLine): boolean;
  /** Returns false, and changes nothing, if the cart would exceed its limits. */
  replaceLine(lineKey: string, line: CartLine): boolean;
  /** A `qty` of 0 removes the line. */
  setLineQuantity(lineKey: string, qty: number): void;
  setLines(lines: CartLine[]): void;
  setDiscount(discount: CartDiscount | undefined): void;
  clear(): void;
}

const storedCartSchema = object({
  lines: array(
    object({
      itemId: string().required(),
      sizeCode: string().required(),
      choiceIds: array(string()).required(),
      addOns: array(object()).required(),
      qty: number().integer().min(1).required(),
    }),
  ).required(),
});

export function createCartStore(storage: KeyValueStorage) {
  const isValid = (stored: unknown) => storedCartSchema.isValidSync(stored, { strict: true });
  return createPersistedStore<CartState>({ name: 'cart', storage, isValid }, (set, get) => {
    function applyLines(lines: CartLine[] | undefined): boolean {
      if (lines) set({ lines });
      return lines !== undefined;
    }
    return {
      lines: [],
      addLine: (line) => applyLines(addLine(get().lines, line)),
      replaceLine: (lineKey, line) => applyLines(replaceLine(get().lines, lineKey, line)),
      setLineQuantity: (lineKey, qty) => set({ lines: setLineQuantity(get().lines, lineKey, qty) }),
      setLines: (lines) => set({ lines }),
      setDiscount: (discount) => set({ discount }),
      clear: () => set({ lines: [], discount: undefined }),
    };
  });
}
