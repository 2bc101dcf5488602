import type { PaymentsFailureReason } from '@/domain/payments/api';

export const paymentsFailures: Record<PaymentsFailureReason, string> = {
  paymentUnavailable: 'We can’t reach our payment provider right now. Try again in a moment.',
  paymentInProgress:
    'Your bank or wallet is still confirming this payment. We’ll update you as soon as it answers.',
  paymentClosed: 'This payment has already ended. Check its latest status.',
};
