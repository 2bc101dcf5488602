import { ApiFailure } from '@/domain/api';
import { priceLine } from '@/domain/cart/linePricing';
import { getMinimumChargeShortfallSen } from '@/domain/cart/totals';
import { getValidValue, keepValid } from '@/domain/common/parsing';
import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import type { MenuItemsById } from '@/domain/menu/types';
import type { PlaceOrderRequest } from '@/domain/orders/api';
import { isValidPickupTime } from '@/domain/orders/pickupTime';
import type { OrderLine, OrderTotals } from '@/domain/orders/types';
import { MAX_FPX_PAYMENT_SEN } from '@/domain/payments/limits';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import { parseStore } from '@/domain/stores/parseStore';
import type { Store } from '@/domain/stores/types';
import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

export interface Catalog {
  store?: Store;
  itemsById: MenuItemsById;
}

/** Reads outside any transaction: every order shares these documents, so none may lock them. */
export async function readCatalog(
  { firestore }: ServerServices,
  { storeId, lines }: PlaceOrderRequest,
): Promise<Catalog> {
  const itemIds = [...new Set(lines.map((line) => line.itemId))];
  const snapshots = await firestore.getAll(
    getCollection(firestore, 'stores').doc(storeId),
    ...itemIds.map((itemId) => getCollection(firestore, 'menuItems').doc(itemId)),
  );
  const [storeFields = {}, ...itemFields] = snapshots.map((snapshot) => snapshot.data() ?? {});
  const store = getValidValue(parseStore(storeFields));
  const items = keepValid(itemFields.map((fields) => parseMenuItem(fields)));
  return { store, itemsById: new Map(items.map((item) => [item.id, item])) };
}

export function requireOpenStore({ store }: Catalog, pickupAt: Date | undefined, now: Date): Store {
  if (!store) throw new ApiFailure('notFound');
  const { blockedReason } = getOpeningStatus(store, now);
  if (blockedReason) throw new ApiFailure(blockedReason);
  if (pickupAt && !isValidPickupTime(store, pickupAt, now)) {
    throw new ApiFailure('invalidPickupTime');
  }
  return store;
}

export function priceLines(
  { itemsById }: Catalog,
  { lines, storeId }: PlaceOrderRequest,
  now: Date,
): OrderLine[] {
  return lines.map((cartLine) => {
    const { line, problem } = priceLine(cartLine, { itemsById, storeId, now });
    if (problem === undefined) return line;
    const reason = problem === 'optionsChanged' ? 'invalidSelection' : 'itemUnavailable';
    throw new ApiFailure(reason, { itemId: cartLine.itemId });
  });
}

/** Throws unless `totals` are what the member saw and `paidSen` can be charged. */
export function assertChargeable(totals: OrderTotals, request: PlaceOrderRequest): void {
  const { paidSen } = totals;
  const totalSen = totals.subtotalSen - totals.discountSen;
  const { expectedPaidSen, expectedTotalSen = totalSen } = request;
  if (paidSen !== expectedPaidSen || totalSen !== expectedTotalSen) {
    throw new ApiFailure('priceChanged', { paidSen, totalSen });
  }
  const shortfallSen = getMinimumChargeShortfallSen(totals);
  if (shortfallSen > 0) throw new ApiFailure('belowMinimumCharge', { shortfallSen });
  if (request.paymentMethod === 'fpx' && paidSen > MAX_FPX_PAYMENT_SEN) {
    throw new ApiFailure('aboveFpxLimit', { limitSen: MAX_FPX_PAYMENT_SEN });
  }
}
