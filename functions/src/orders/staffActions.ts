import type { Transaction } from 'firebase-admin/firestore';
import { object, string } from 'yup';

import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import type { Handover } from '@/domain/orders/api';
import { parseQrPayload } from '@/domain/orders/qrPayload';
import { STATUS_AFTER_TAP } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import { requireStaff, requireUid, type StaffMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { readDocument } from '@/functions/src/common/firestore';
import { isSameSecret } from '@/functions/src/common/secretComparison';
import type { ServerServices } from '@/functions/src/services/types';

import { applyTransition } from './applyTransition';
import { getOrderReference, requireOrder } from './orderRecord';

// The capacity of the largest QR code, so that any scanned code gets the answer `invalidCode`.
const MAX_QR_PAYLOAD_LENGTH = 7089;

function assertSameStore(staff: StaffMember, order: Order): void {
  if (order.storeId !== staff.staffStoreId) {
    throw new ApiFailure('wrongStore', { storeName: order.storeName });
  }
}

async function completeHandover(
  services: ServerServices,
  transaction: Transaction,
  { staff, order, method }: { staff: StaffMember; order: Order; method: 'scan' | 'manual' },
): Promise<Handover> {
  assertSameStore(staff, order);
  const { id: orderId, status, pickupNumber = '', customerName, lines } = order;
  if (status === 'collected') throw new ApiFailure('alreadyCollected', { pickupNumber });
  if (status !== 'ready') throw new ApiFailure('notReady', { status, pickupNumber });
  await applyTransition(services, transaction, order, {
    to: 'collected',
    by: 'staff',
    handover: { staffId: staff.id, method },
  });
  return { orderId, pickupNumber, customerName, lines };
}

export const advanceOrder = defineCallable(
  object({
    orderId: documentIdSchema.required(),
    expectedStatus: string<keyof typeof STATUS_AFTER_TAP>().oneOf(['paid', 'preparing']).required(),
  }).noUnknown(),
  (services, caller, { orderId, expectedStatus }) => {
    requireUid(caller);
    return services.firestore.runTransaction(async (transaction) => {
      // In parallel, because the member's screen waits for this commit.
      const [staff, order] = await Promise.all([
        requireStaff(services, caller),
        readDocument(getOrderReference(services, orderId), transaction),
      ]);
      if (!order) throw new ApiFailure('notFound');
      assertSameStore(staff, order);
      if (order.status !== expectedStatus) {
        throw new ApiFailure('statusChanged', { status: order.status });
      }
      const status = STATUS_AFTER_TAP[expectedStatus];
      await applyTransition(services, transaction, order, { to: status, by: 'staff' });
      return { status };
    });
  },
);

export const collectOrder = defineCallable(
  object({ qrPayload: string().max(MAX_QR_PAYLOAD_LENGTH).defined() }).noUnknown(),
  async (services, caller, { qrPayload }) => {
    const staff = await requireStaff(services, caller);
    const code = parseQrPayload(qrPayload);
    if (!code) throw new ApiFailure('invalidCode');
    return services.firestore.runTransaction(async (transaction) => {
      const order = await readDocument(getOrderReference(services, code.orderId), transaction);
      if (!order || !isSameSecret(code.qrToken, order.qrToken)) throw new ApiFailure('invalidCode');
      return completeHandover(services, transaction, { staff, order, method: 'scan' });
    });
  },
);

export const handOverOrder = defineCallable(
  object({ orderId: documentIdSchema.required() }).noUnknown(),
  async (services, caller, { orderId }) => {
    const staff = await requireStaff(services, caller);
    return services.firestore.runTransaction(async (transaction) => {
      const order = await requireOrder(services, orderId, transaction);
      return completeHandover(services, transaction, { staff, order, method: 'manual' });
    });
  },
);
