import type { Endpoint } from '@/domain/common/api';

import type { Payment } from './types';

export interface PaymentsApi {
  createPayment: Endpoint<{ orderId: string }, { clientSecret: string; checkoutUrl: string }>;
  /** Retrieves the intent from Airwallex and applies its status. It cancels nothing in progress. */
  syncPayment: Endpoint<{ paymentId: string }, { status: Payment['status'] }>;
  /** The member's confirmed "Cancel". The result is `succeeded` if the payment won the race. */
  cancelPayment: Endpoint<{ paymentId: string }, { status: Payment['status'] }>;
}

export type PaymentsFailureReason = 'paymentUnavailable' | 'paymentInProgress' | 'paymentClosed';
