import type { AccountsFailureReason } from '@/domain/accounts/api';

export const accountsFailures: Record<AccountsFailureReason, string> = {};
