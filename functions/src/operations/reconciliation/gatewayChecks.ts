import { formatSen } from '@/domain/common/money';
import type { GatewayRefund } from '@/functions/src/services/airwallex/types';

import type { DayRecords } from './dayRecords';
import type { Mismatch } from './mismatches';

/** `performRefund` sends the `request_id` `<paymentId>-refund-<attemptCount>`. */
export function isDashboardRefund({ requestId = '' }: GatewayRefund): boolean {
  return !/-refund-\d+$/.test(requestId);
}

/** What happened at Airwallex without Petik. `knownIntentIds` are those that have a payment. */
export function checkGatewayActivity(day: DayRecords, knownIntentIds: Set<string>): Mismatch[] {
  const unknownCaptures = day.intents.filter(
    ({ id, status }) => status === 'SUCCEEDED' && !knownIntentIds.has(id),
  );
  return [
    ...unknownCaptures.map(({ id, amountSen, currency }): Mismatch => ({
      kind: 'unknownCapture',
      subject: id,
      detail: `Airwallex captured ${amountSen} sen in ${currency}, and no payment has this intent.`,
    })),
    ...day.gatewayRefunds
      .filter(isDashboardRefund)
      .map(({ id, amountSen, intentId }): Mismatch => ({
        kind: 'dashboardRefund',
        subject: intentId,
        detail: `Refund ${id} of ${formatSen(amountSen)} was not requested by Petik.`,
      })),
    ...day.disputeEvents.map(({ id, name, objectId, paymentId, amountSen = 0 }): Mismatch => ({
      kind: 'dispute',
      subject: paymentId ? `payments/${paymentId}` : `disputes/${id}`,
      detail: `Dispute ${objectId} of ${formatSen(amountSen)} had the event ${name}.`,
    })),
  ];
}
