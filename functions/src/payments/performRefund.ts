import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { Refund } from '@/domain/payments/types';
import { processEachDocument, readDocument } from '@/functions/src/common/firestore';
import type { GatewayRefund } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentCollection } from './collections';
import { calculateUncoveredSen, recordRefundProgress, reportRefundError } from './refundProgress';
import { getRefundReference } from './refundRecord';

const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

/**
 * Starts the next attempt if one is due, and schedules the following one. Of concurrent callers,
 * only one receives the refund.
 */
function claimAttempt(services: ServerServices, refundId: string): Promise<Refund | undefined> {
  return services.firestore.runTransaction(async (transaction) => {
    const now = services.clock.now();
    const reference = getRefundReference(services, refundId);
    const refund = await readDocument(reference, transaction);
    if (refund?.status !== 'pending' || refund.nextAttemptAt > now) return undefined;

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** refund.attemptCount, MAX_RETRY_DELAY_MS);
    const claim = {
      attemptCount: refund.attemptCount + 1,
      nextAttemptAt: addMilliseconds(now, delayMs),
    };
    transaction.update(reference, claim);
    return { ...refund, ...claim };
  });
}

/** Lists first, since an unanswered request or the operator may have refunded already. */
async function requestUncoveredAmount(
  { paymentGateway }: ServerServices,
  refund: Refund,
): Promise<GatewayRefund[]> {
  const { intentId } = refund;
  const gatewayRefunds = await paymentGateway.listRefunds({ intentId });
  const amountSen = calculateUncoveredSen(refund, gatewayRefunds);
  if (amountSen <= 0) return gatewayRefunds;
  const requestId = `${refund.id}-refund-${refund.attemptCount}`;
  const createdRefund = await paymentGateway.createRefund({ requestId, intentId, amountSen });
  return [...gatewayRefunds, createdRefund];
}

export async function performRefund(services: ServerServices, refundId: string): Promise<void> {
  const refund = await claimAttempt(services, refundId);
  if (!refund) return;
  try {
    await recordRefundProgress(services, refundId, await requestUncoveredAmount(services, refund));
  } catch (error) {
    await reportRefundError(services, refundId, error);
    throw error;
  }
}

export function retryRefunds(services: ServerServices): Promise<void> {
  const dueRefunds = getPaymentCollection(services.firestore, 'refunds')
    .where('status', '==', 'pending')
    .where('nextAttemptAt', '<=', services.clock.now())
    .orderBy('nextAttemptAt');
  return processEachDocument(dueRefunds, ({ id }) => performRefund(services, id));
}
