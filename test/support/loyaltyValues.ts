import type { Voucher } from '@/domain/loyalty/types';
import type { OrderLine } from '@/domain/orders/types';

/** A personal RM5 voucher that is valid throughout 2027, Malaysian time. */
export function buildVoucher(overrides: Partial<Voucher> = {}): Voucher {
  return {
    id: 'voucher',
    userId: 'member',
    code: 'FIVE',
    kind: 'fixedSen',
    value: 500,
    minSpendSen: 0,
    validFrom: new Date('2027-01-01T00:00:00+08:00'),
    validTo: new Date('2028-01-01T00:00:00+08:00'),
    source: 'promo',
    ...overrides,
  };
}

/** One RM16 drink: RM12 for its size and RM4 of add-ons. */
export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    itemId: 'greens',
    name: 'Cameron Greens',
    category: 'Juices',
    sizeCode: 'M',
    sizeLabel: 'M',
    sizePriceSen: 1200,
    choiceIds: [],
    choiceLabels: [],
    addOns: [{ choiceId: 'chia', label: 'Chia seeds', qty: 2 }],
    qty: 1,
    unitSen: 1600,
    ...overrides,
  };
}
