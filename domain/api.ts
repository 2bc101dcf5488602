import type { AccountsApi, AccountsFailureReason } from '@/domain/accounts/api';
import type { CommonFailureReason } from '@/domain/common/api';
import type { GiftCardsApi, GiftCardsFailureReason } from '@/domain/giftCards/api';
import type { LoyaltyApi, LoyaltyFailureReason } from '@/domain/loyalty/api';
import type { NotificationsApi } from '@/domain/notifications/api';
import type { OrdersApi, OrdersFailureReason } from '@/domain/orders/api';
import type { PaymentsApi, PaymentsFailureReason } from '@/domain/payments/api';
import type { StaffApi } from '@/domain/staff/api';
import type { SupportApi, SupportFailureReason } from '@/domain/support/api';

export const FUNCTIONS_REGION = 'asia-southeast1';

/** Every callable function, by name. */
export type Api = AccountsApi &
  GiftCardsApi &
  LoyaltyApi &
  NotificationsApi &
  OrdersApi &
  PaymentsApi &
  StaffApi &
  SupportApi;

export type CallableName = keyof Api;
export type RequestOf<Name extends CallableName> = Api[Name]['request'];
export type ResponseOf<Name extends CallableName> = Api[Name]['response'];

export type FailureReason =
  | AccountsFailureReason
  | CommonFailureReason
  | GiftCardsFailureReason
  | LoyaltyFailureReason
  | OrdersFailureReason
  | PaymentsFailureReason
  | SupportFailureReason;

/** Values that the failure's message interpolates. Instants are ISO 8601 strings. */
export type FailureParams = Record<string, string | number>;

/** An expected failure. It crosses the network as an HttpsError's `{ reason, ...params }`. */
export class ApiFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly params: FailureParams = {},
  ) {
    super(`Request failed with reason ${reason}`);
    this.name = 'ApiFailure';
  }
}

export function hasFailureReason(error: unknown, ...reasons: FailureReason[]): error is ApiFailure {
  return error instanceof ApiFailure && reasons.includes(error.reason);
}

/** After these failures, the server may or may not have applied the request. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasFailureReason(error, 'unreachable', 'unexpected');
}
