import { formatSen } from '@/domain/common/money';
import { DAY_MS } from '@/domain/common/time';
import { PAYMENT_TIMEOUT_MS } from '@/domain/payments/limits';
import type { Payment } from '@/domain/payments/types';
import { isCaptureRecorded } from '@/functions/src/payments/paymentRecord';
import { calculateUncoveredSen } from '@/functions/src/payments/refundProgress';
import { CURRENCY } from '@/functions/src/services/airwallex/resources';

import { checkGiftCardLedger, checkOrderLedger } from './ledgerChecks';
import type { MismatchKind } from './mismatches';
import type { PurchaseRecords } from './purchaseRecords';

/** Returns the description of a mismatch, or undefined if there is none. */
type Check = (records: PurchaseRecords, now: Date) => string | undefined;

const IN_FLIGHT_PERIOD_MS = 2 * PAYMENT_TIMEOUT_MS;
const REFUND_OVERDUE_AFTER_MS = DAY_MS;

/** True while `checkPayments` is still expected to record the payment's outcome. */
function isInFlight({ nextCheckAt }: Payment, now: Date): boolean {
  return nextCheckAt !== undefined && now.getTime() - nextCheckAt.getTime() < IN_FLIGHT_PERIOD_MS;
}

function isDelivered({ order, giftCard }: PurchaseRecords): boolean {
  const status = (order ?? giftCard)?.status;
  return status !== undefined && !['pendingPayment', 'failed', 'cancelled'].includes(status);
}

function getPriceSen({ order, giftCard }: PurchaseRecords): number | undefined {
  return order?.paidSen ?? giftCard?.amountSen;
}

const checkCaptureRecorded: Check = ({ payment, intent }, now) => {
  if (!payment || intent?.status !== 'SUCCEEDED') return undefined;
  if (isCaptureRecorded(payment) || isInFlight(payment, now)) return undefined;
  return `Airwallex captured intent ${intent.id}, and the payment is ${payment.status}.`;
};

const checkCaptureExists: Check = ({ payment, intent }) => {
  if (!payment || !isCaptureRecorded(payment) || intent?.status === 'SUCCEEDED') return undefined;
  return `The payment records a capture, and its intent is ${intent?.status ?? 'missing'}.`;
};

const checkPaymentResolved: Check = ({ payment }, now) => {
  if (payment?.status !== 'pending' || isInFlight(payment, now)) return undefined;
  return `The payment has been pending since ${payment.createdAt.toISOString()}.`;
};

const checkAmounts: Check = (records) => {
  const { payment, intent, refund } = records;
  if (!payment) return undefined;
  const priceSen = getPriceSen(records) ?? payment.amountSen;
  if (priceSen !== payment.amountSen) {
    return `The price is ${priceSen} sen, and the payment is for ${payment.amountSen} sen.`;
  }
  if (intent?.status !== 'SUCCEEDED' || refund?.reason === 'amountMismatch') return undefined;
  if (intent.amountSen === priceSen && intent.currency === CURRENCY) return undefined;
  return `The price is ${priceSen} sen, and Airwallex captured ${intent.amountSen} sen in ${intent.currency}.`;
};

const checkCaptureUsed: Check = (records) => {
  const { payment, refund } = records;
  if (!payment || !isCaptureRecorded(payment) || refund || isDelivered(records)) return undefined;
  return `The capture of ${formatSen(payment.amountSen)} has no order, gift card or refund.`;
};

const checkPurchasePaid: Check = (records) => {
  const { payment } = records;
  if (!isDelivered(records) || getPriceSen(records) === 0) return undefined;
  if (payment?.status === 'succeeded') return undefined;
  return `The purchase was delivered, and its payment is ${payment?.status ?? 'missing'}.`;
};

const checkRefundExclusive: Check = (records) =>
  records.refund && isDelivered(records)
    ? `The purchase stands, and it has a ${records.refund.status} refund.`
    : undefined;

const checkRefundAccepted: Check = ({ refund, gatewayRefunds }) => {
  if (refund?.status !== 'completed') return undefined;
  const uncoveredSen = calculateUncoveredSen(refund, gatewayRefunds);
  if (uncoveredSen <= 0) return undefined;
  return `The refund is completed, and Airwallex has not returned ${formatSen(uncoveredSen)}.`;
};

const checkRefundProgress: Check = ({ refund, refundFailure }, now) => {
  if (refund?.status !== 'pending') return undefined;
  const isOld = now.getTime() - refund.createdAt.getTime() >= REFUND_OVERDUE_AFTER_MS;
  if (!isOld && !refundFailure) return undefined;
  const cause = refundFailure?.cause ?? 'Airwallex has not accepted it';
  return `${formatSen(refund.amountSen)} is owed since ${refund.createdAt.toISOString()}. ${cause}.`;
};

const checkOrderTotals: Check = ({ order }) => {
  if (!order) return undefined;
  const { subtotalSen, discountSen, giftAppliedSen, paidSen } = order;
  const amounts = { subtotalSen, discountSen, giftAppliedSen, paidSen };
  const isValid =
    Object.values(amounts).every((amount) => Number.isSafeInteger(amount) && amount >= 0) &&
    subtotalSen - discountSen === giftAppliedSen + paidSen;
  return isValid ? undefined : `The totals do not balance: ${JSON.stringify(amounts)}.`;
};

export const PURCHASE_CHECKS: [MismatchKind, Check][] = [
  ['captureNotRecorded', checkCaptureRecorded],
  ['captureMissing', checkCaptureExists],
  ['paymentOverdue', checkPaymentResolved],
  ['amountMismatch', checkAmounts],
  ['captureWithoutPurchase', checkCaptureUsed],
  ['purchaseWithoutPayment', checkPurchasePaid],
  ['refundedPurchase', checkRefundExclusive],
  ['refundMissing', checkRefundAccepted],
  ['refundOverdue', checkRefundProgress],
  ['orderTotals', checkOrderTotals],
  ['ledgerMismatch', checkOrderLedger],
  ['ledgerMismatch', checkGiftCardLedger],
];
