import { documentIdSchema } from '@/domain/common/api';
import type { ServerServices } from '@/functions/src/services/types';

import type { DayRecords } from './dayRecords';
import { checkGatewayActivity } from './gatewayChecks';
import { runCheck, type Mismatch } from './mismatches';
import { PURCHASE_CHECKS } from './purchaseChecks';
import { readPurchaseRecords, type PurchaseRecords } from './purchaseRecords';

// A check can call Airwallex, whose request quota checkout shares.
const CONCURRENT_CHECK_COUNT = 10;

/** An order or gift card has the same ID as its payment and its refund. */
function listPurchaseIds(day: DayRecords): string[] {
  const documents = [
    ...day.paidOrders,
    ...day.collectedOrders,
    ...day.cancelledOrders,
    ...day.createdPayments,
    ...day.capturedPayments,
    ...day.pendingPayments,
    ...day.createdGiftCards,
    ...day.redeemedGiftCards,
    ...day.completedRefunds,
    ...day.pendingRefunds,
  ];
  // An intent that Petik did not create can have any `merchant_order_id`, or none.
  const merchantOrderIds = day.intents
    .map(({ paymentId }) => paymentId)
    .filter((id) => documentIdSchema.required().isValidSync(id));
  return [...new Set([...documents.map(({ id }) => id), ...merchantOrderIds])].sort();
}

function checkPurchase(id: string, records: PurchaseRecords, now: Date): Mismatch[] {
  const collectionName = records.order ? 'orders' : records.giftCard ? 'giftCards' : 'payments';
  return PURCHASE_CHECKS.flatMap(([kind, check]) => {
    const detail = check(records, now);
    return detail ? [{ kind, subject: `${collectionName}/${id}`, detail }] : [];
  });
}

/** Follows each purchase that `day` mentions to all its records, whichever day those are from. */
export async function checkDay(services: ServerServices, day: DayRecords): Promise<Mismatch[]> {
  const listedIntents = new Map(day.intents.map((intent) => [intent.id, intent]));
  const knownIntentIds = new Set(day.createdPayments.flatMap(({ intentId }) => intentId ?? []));
  const purchaseIds = listPurchaseIds(day);
  const mismatches: Mismatch[] = [];

  const checkId = (id: string) =>
    runCheck(`payments/${id}`, async () => {
      const records = await readPurchaseRecords(services, id, listedIntents);
      if (records.intent) knownIntentIds.add(records.intent.id);
      return checkPurchase(id, records, services.clock.now());
    });
  for (let index = 0; index < purchaseIds.length; index += CONCURRENT_CHECK_COUNT) {
    const batchIds = purchaseIds.slice(index, index + CONCURRENT_CHECK_COUNT);
    mismatches.push(...(await Promise.all(batchIds.map(checkId))).flat());
  }
  return [...mismatches, ...checkGatewayActivity(day, knownIntentIds)];
}
