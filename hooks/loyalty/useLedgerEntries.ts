import type { LedgerAccount, LedgerEntry } from '@/domain/loyalty/types';
import { usePagedLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';

/** The changes to one of the member's balances, newest first. */
export function useLedgerEntries(account: LedgerAccount) {
  const memberId = useMemberId();
  return usePagedLiveQuery<LedgerEntry>(
    memberId
      ? {
          path: 'ledgerEntries',
          where: [
            ['userId', '==', memberId],
            ['account', '==', account],
          ],
          orderBy: ['createdAt', 'desc'],
        }
      : undefined,
  );
}
