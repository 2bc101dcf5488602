import type { Firestore } from 'firebase-admin/firestore';

import type { GatewayEventRecord, Refund, RefundFailure } from '@/domain/payments/types';
import { getTypedCollection } from '@/functions/src/common/firestore';

interface PaymentCollections {
  refunds: Refund;
  refundFailures: RefundFailure;
  refundEvents: GatewayEventRecord;
  disputes: GatewayEventRecord;
}

/** Only the server and the operator read these collections. */
export function getPaymentCollection<Name extends keyof PaymentCollections>(
  firestore: Firestore,
  name: Name,
) {
  return getTypedCollection<PaymentCollections[Name]>(firestore, name);
}
