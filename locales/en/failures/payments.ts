import type { PaymentsFailureReason } from '@/domain/payments/api';

export const paymentsFailures: Record<PaymentsFailureReason, string> = {};
