import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';

const SLOT_MS = 10 * MINUTE_MS;
const SLOT_TOLERANCE_MS = SLOT_MS;
const MINUTES_PER_QUEUED_ORDER = 2;

export function estimateWaitMinutes(prepMinutes: number, ordersAhead: number): number {
  return prepMinutes + ordersAhead * MINUTES_PER_QUEUED_ORDER;
}

/**
 * Lists the 10-minute slots that leave `prepMinutes` to prepare and precede closing time. A store
 * that does not close offers the next 24 hours.
 */
export function listPickupSlots(store: Store, now: Date): Date[] {
  const { canOrder, closesAt } = getOpeningStatus(store, now);
  if (!canOrder) return [];
  const firstSlotMs =
    Math.ceil((now.getTime() + store.prepMinutes * MINUTE_MS) / SLOT_MS) * SLOT_MS;
  const endMs = Math.min(closesAt?.getTime() ?? Infinity, now.getTime() + DAY_MS);
  const slotCount = Math.max(0, Math.ceil((endMs - firstSlotMs) / SLOT_MS));
  return Array.from({ length: slotCount }, (_, index) => new Date(firstSlotMs + index * SLOT_MS));
}

/**
 * Accepts the slots of `listPickupSlots`, and a future slot that it listed up to 10 minutes ago,
 * since the member takes time to submit.
 */
export function isValidPickupTime(store: Store, pickupAt: Date, now: Date): boolean {
  const pickupMs = pickupAt.getTime();
  const leadMs = pickupMs - now.getTime();
  const { closesAt } = getOpeningStatus(store, now);
  return (
    pickupMs % SLOT_MS === 0 &&
    leadMs > Math.max(0, store.prepMinutes * MINUTE_MS - SLOT_TOLERANCE_MS) &&
    leadMs < DAY_MS &&
    (!closesAt || pickupAt < closesAt)
  );
}
