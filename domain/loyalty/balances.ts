import { formatInteger, formatSen } from '@/domain/common/money';

import type { LedgerAccount } from './types';

/** Formats a balance of `account`: "86" or "RM10.00". */
export function formatBalance(account: LedgerAccount, amount: number): string {
  return account === 'points' ? formatInteger(amount) : formatSen(amount);
}

/** Formats a change to `account` with its sign: "+16" or "−RM5.00". */
export function formatBalanceChange(account: LedgerAccount, amount: number): string {
  return `${amount < 0 ? '−' : '+'}${formatBalance(account, Math.abs(amount))}`;
}
