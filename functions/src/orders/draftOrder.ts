import { randomBytes } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { calculateSubtotalSen } from '@/domain/cart/linePricing';
import { calculatePointsEarned, calculateTotals } from '@/domain/cart/totals';
import type { Voucher } from '@/domain/loyalty/types';
import type { PlaceOrderRequest } from '@/domain/orders/api';
import type { Order } from '@/domain/orders/types';
import { prepareDiscount } from '@/functions/src/loyalty/orderDiscount';
import type { ServerServices } from '@/functions/src/services/types';

import { hashRequest } from './placeOrderSchema';
import { assertChargeable, priceLines, requireOpenStore, type Catalog } from './priceOrder';

const QR_TOKEN_BYTE_COUNT = 16;

interface DraftInput {
  orderId: string;
  member: Member;
  request: PlaceOrderRequest;
  catalog: Catalog;
  voucherMatch?: Voucher;
}

export interface OrderDraft {
  order: Order;
  reserveVoucher(): void;
}

/** Prices the request on the server, and throws if it cannot be placed. It writes nothing. */
export async function draftOrder(
  services: ServerServices,
  transaction: Transaction,
  { orderId, member, request, catalog, voucherMatch }: DraftInput,
): Promise<OrderDraft> {
  const now = services.clock.now();
  const pickupAt = request.pickupAt ? new Date(request.pickupAt) : undefined;
  const store = requireOpenStore(catalog, pickupAt, now);
  const lines = priceLines(catalog, request, now);
  const { voucherCode, rewardId } = request;
  const { discountSen, orderFields, reserveVoucher } = await prepareDiscount(
    services,
    transaction,
    { member, orderId, lines, voucherCode, voucherMatch, rewardId },
  );
  const totals = calculateTotals({
    subtotalSen: calculateSubtotalSen(lines),
    discountSen,
    giftBalanceSen: member.giftBalanceSen,
  });
  assertChargeable(totals, request);

  const order: Order = {
    ...totals,
    ...orderFields,
    id: orderId,
    userId: member.id,
    customerName: member.name,
    storeId: store.id,
    storeName: store.name,
    storeAddress: store.address,
    prepMinutes: store.prepMinutes,
    lines,
    pickupAt,
    status: 'pendingPayment',
    isActive: true,
    paymentMethod: request.paymentMethod,
    qrToken: randomBytes(QR_TOKEN_BYTE_COUNT).toString('hex'),
    pointsEarned: calculatePointsEarned(totals),
    requestHash: hashRequest(request),
    createdAt: now,
    statusTimes: { pendingPayment: now },
  };
  return { order, reserveVoucher };
}
