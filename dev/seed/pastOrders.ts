import { randomBytes } from 'node:crypto';

import { calculateSubtotalSen, priceLine } from '@/domain/cart/linePricing';
import { calculatePointsEarned, calculateTotals } from '@/domain/cart/totals';
import { addMilliseconds, HOUR_MS, MINUTE_MS, type IsoDate } from '@/domain/common/time';
import type { MenuItemsById } from '@/domain/menu/types';
import type { CartLine, Order, OrderLine } from '@/domain/orders/types';
import { deriveDocumentId } from '@/functions/src/common/hashing';

import { getStartOfDayFrom } from './loyalty';
import { ALWAYS_OPEN_STORE_ID, STORES } from './stores';
import { TEST_LOGINS } from './testLogins';

interface PastOrder extends Pick<Order, 'storeId' | 'paymentMethod' | 'pickupNumber'> {
  dayOffset: number;
  lines: CartLine[];
  /** The member's balance when the order was placed. */
  giftBalanceSen: number;
}

function createLine(itemId: string, sizeCode: string, addOns: CartLine['addOns'] = []): CartLine {
  return { itemId, sizeCode, choiceIds: ['less-ice'], addOns, qty: 1 };
}

// These total RM86, which earns 86 points, and spend RM40 of a RM50 gift card.
const PAST_ORDERS: PastOrder[] = [
  {
    dayOffset: -18,
    storeId: 'bangsar',
    paymentMethod: 'tng',
    pickupNumber: '042',
    giftBalanceSen: 0,
    lines: [
      createLine('cameron-greens', 'M', [{ choiceId: 'chia', qty: 2 }]),
      createLine('watermelon-cooler', 'S'),
    ],
  },
  {
    dayOffset: -12,
    storeId: ALWAYS_OPEN_STORE_ID,
    paymentMethod: 'card',
    pickupNumber: '317',
    giftBalanceSen: 0,
    lines: [createLine('sunrise-carrot', 'M'), createLine('pink-guava', 'S')],
  },
  {
    dayOffset: -7,
    storeId: 'bangsar',
    paymentMethod: 'fpx',
    pickupNumber: '158',
    giftBalanceSen: 5000,
    lines: [createLine('mango-swirl', 'M'), createLine('pure-orange', 'M')],
  },
  {
    dayOffset: -3,
    storeId: ALWAYS_OPEN_STORE_ID,
    paymentMethod: 'tng',
    pickupNumber: '604',
    giftBalanceSen: 2200,
    lines: [createLine('cameron-greens', 'M')],
  },
];

function priceLines(
  { lines, storeId }: PastOrder,
  itemsById: MenuItemsById,
  now: Date,
): OrderLine[] {
  return lines.map((cartLine) => {
    const { line, problem } = priceLine(cartLine, { itemsById, storeId, now });
    if (problem) throw new Error(`Seed item ${cartLine.itemId} has the problem ${problem}`);
    return line;
  });
}

function createOrder(pastOrder: PastOrder, today: IsoDate, itemsById: MenuItemsById): Order {
  const { dayOffset, storeId, paymentMethod, pickupNumber, giftBalanceSen } = pastOrder;
  const store = STORES.find(({ id }) => id === storeId);
  if (!store) throw new Error(`No seed store has ID ${storeId}`);
  const createdAt = addMilliseconds(getStartOfDayFrom(today, dayOffset), 9.5 * HOUR_MS);
  const getTimeAfter = (minutes: number) => addMilliseconds(createdAt, minutes * MINUTE_MS);
  const lines = priceLines(pastOrder, itemsById, createdAt);
  const subtotalSen = calculateSubtotalSen(lines);
  const totals = calculateTotals({ subtotalSen, discountSen: 0, giftBalanceSen });

  return {
    ...totals,
    id: deriveDocumentId(TEST_LOGINS.member.id, String(dayOffset)),
    userId: TEST_LOGINS.member.id,
    customerName: 'Aina',
    storeId,
    storeName: store.name,
    storeAddress: store.address,
    lines,
    status: 'collected',
    isActive: false,
    paymentMethod,
    pickupNumber,
    qrToken: randomBytes(16).toString('hex'),
    pointsEarned: calculatePointsEarned(totals),
    createdAt,
    statusTimes: {
      paid: getTimeAfter(1),
      preparing: getTimeAfter(3),
      ready: getTimeAfter(8),
      collected: getTimeAfter(12),
    },
  };
}

/** The collected orders of `TEST_LOGINS.member`. */
export function createPastOrders(today: IsoDate, itemsById: MenuItemsById): Order[] {
  return PAST_ORDERS.map((pastOrder) => createOrder(pastOrder, today, itemsById));
}
