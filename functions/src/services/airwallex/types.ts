import type { PaymentMethod } from '@/domain/payments/types';

export interface PaymentIntent {
  id: string;
  /** Airwallex's `merchant_order_id`. */
  paymentId: string;
  amountSen: number;
  currency: string;
  /** Airwallex's list of statuses is open-ended. */
  status: string;
  latestAttemptStatus?: string;
  clientSecret?: string;
  createdAt: Date;
}

export interface GatewayRefund {
  id: string;
  requestId?: string;
  intentId: string;
  amountSen: number;
  status: 'RECEIVED' | 'ACCEPTED' | 'SETTLED' | 'FAILED';
  createdAt: Date;
}

export interface WebhookEvent {
  id: string;
  name: string;
  intentId?: string;
  /** The event's `data.object`. */
  object: Record<string, unknown>;
}

export interface TimeRange {
  from: Date;
  to: Date;
}

export interface CheckoutSession {
  intentId: string;
  clientSecret: string;
  method: PaymentMethod;
  successUrl: string;
}

/** Amounts are in sen. Methods reject on a timeout or an error response; lists are complete. */
export interface PaymentGateway {
  /** Idempotent: `paymentId` is the `request_id`, and a repeat returns the same intent. */
  createIntent(request: {
    paymentId: string;
    amountSen: number;
    returnUrl: string;
  }): Promise<PaymentIntent>;
  findIntent(paymentId: string): Promise<PaymentIntent | undefined>;
  getIntent(intentId: string): Promise<PaymentIntent>;
  /** Returns the intent's resulting state, which is not `CANCELLED` if Airwallex refused. */
  cancelIntent(intentId: string): Promise<PaymentIntent>;
  listIntents(range: TimeRange): Promise<PaymentIntent[]>;
  /** Idempotent for one `requestId`. */
  createRefund(request: {
    requestId: string;
    intentId: string;
    amountSen: number;
  }): Promise<GatewayRefund>;
  listRefunds(filter: { intentId: string } | TimeRange): Promise<GatewayRefund[]>;
  /** Returns undefined if the signature or the body is invalid. */
  parseWebhook(request: {
    rawBody: Buffer;
    timestamp?: string;
    signature?: string;
  }): WebhookEvent | undefined;
  /** Returns the HTML page that opens Airwallex's hosted payment page. */
  renderLauncherPage(session: CheckoutSession): string;
}
