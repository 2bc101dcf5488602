import type { Order } from './types';

export const PICKUP_NUMBER_COUNT = 999;

const PICKUP_NUMBERS = Array.from({ length: PICKUP_NUMBER_COUNT }, (_, index) =>
  String(index + 1).padStart(3, '0'),
);

/**
 * Chooses among the numbers that no order in `activeOrders` has, or among all if none is free.
 * The choice is random so that simultaneous payments, which read the same orders, rarely collide.
 */
export function choosePickupNumber(
  activeOrders: Pick<Order, 'pickupNumber'>[],
  getRandomIndex: (length: number) => number,
): string {
  const usedNumbers = new Set(activeOrders.map((order) => order.pickupNumber));
  const freeNumbers = PICKUP_NUMBERS.filter((number) => !usedNumbers.has(number));
  const candidates = freeNumbers.length > 0 ? freeNumbers : PICKUP_NUMBERS;
  return candidates[getRandomIndex(candidates.length)] as string;
}
