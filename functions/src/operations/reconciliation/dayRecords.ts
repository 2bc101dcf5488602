import type { Query } from 'firebase-admin/firestore';

import { addDaysToDate, getStartOfMalaysianDay, type IsoDate } from '@/domain/common/time';
import { getCollection, readPages } from '@/functions/src/common/firestore';
import { getPaymentCollection } from '@/functions/src/payments/collections';
import type { ServerServices } from '@/functions/src/services/types';

export async function readMatches<T>(query: Query<T>): Promise<T[]> {
  const documents: T[] = [];
  for await (const page of readPages(query)) {
    documents.push(...page.map((snapshot) => snapshot.data()));
  }
  return documents;
}

/** Everything that happened on `date` in Malaysian time, in Firestore and at Airwallex. */
export async function readDayRecords({ firestore, paymentGateway }: ServerServices, date: IsoDate) {
  const from = getStartOfMalaysianDay(date);
  const to = getStartOfMalaysianDay(addDaysToDate(date, 1));
  const readWithinDay = <T>(collection: Query<T>, field: string) =>
    readMatches(collection.where(field, '>=', from).where(field, '<', to).orderBy(field));
  // Airwallex's range includes its end, which belongs to the next day.
  const isBeforeEnd = ({ createdAt }: { createdAt: Date }) => createdAt < to;

  const orders = getCollection(firestore, 'orders');
  const payments = getCollection(firestore, 'payments');
  const refunds = getPaymentCollection(firestore, 'refunds');
  return {
    intents: (await paymentGateway.listIntents({ from, to })).filter(isBeforeEnd),
    gatewayRefunds: (await paymentGateway.listRefunds({ from, to }))
      .filter(isBeforeEnd)
      .filter(({ status }) => status !== 'FAILED'),
    paidOrders: await readWithinDay(orders, 'statusTimes.paid'),
    collectedOrders: await readWithinDay(orders, 'statusTimes.collected'),
    cancelledOrders: await readWithinDay(orders, 'statusTimes.cancelled'),
    createdPayments: await readWithinDay(payments, 'createdAt'),
    capturedPayments: await readWithinDay(payments, 'capturedAt'),
    createdGiftCards: await readWithinDay(getCollection(firestore, 'giftCards'), 'createdAt'),
    redeemedGiftCards: await readWithinDay(getCollection(firestore, 'giftCards'), 'redeemedAt'),
    completedRefunds: await readWithinDay(refunds, 'completedAt'),
    disputeEvents: await readWithinDay(getPaymentCollection(firestore, 'disputes'), 'receivedAt'),
    // From any day: these stay in every report until they are resolved.
    pendingRefunds: await readMatches(refunds.where('status', '==', 'pending')),
    pendingPayments: await readMatches(payments.where('status', '==', 'pending')),
  };
}

export type DayRecords = Awaited<ReturnType<typeof readDayRecords>>;
