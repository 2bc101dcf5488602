import type { QueueOrder } from '@/domain/staff/queue';

/** A paid order that exists only in memory, with pickup number `index` and due at `dueAt`. */
export function buildQueueOrder(
  index: number,
  dueAt: Date,
  overrides: Partial<QueueOrder> = {},
): QueueOrder {
  return {
    id: `order-${index}`,
    userId: 'member',
    customerName: 'Aina Rahman',
    storeId: 'store',
    storeName: 'Petik Bangsar',
    storeAddress: '12 Jalan Telawi 3',
    lines: [
      {
        itemId: 'cameron-greens',
        sizeCode: 'M',
        choiceIds: [],
        addOns: [],
        qty: 1,
        unitSen: 1200,
        sizePriceSen: 1200,
        name: 'Cameron Greens',
        category: 'Juices',
        sizeLabel: 'Medium',
        choiceLabels: [],
      },
    ],
    subtotalSen: 1200,
    discountSen: 0,
    giftAppliedSen: 0,
    paidSen: 1200,
    status: 'paid',
    isActive: true,
    paymentMethod: 'card',
    qrToken: 'token',
    pointsEarned: 12,
    pickupNumber: String(index).padStart(3, '0'),
    prepMinutes: 10,
    dueAt,
    createdAt: dueAt,
    statusTimes: { paid: dueAt },
    ...overrides,
  };
}
