import type { Referral } from '@/domain/loyalty/types';
import { usePagedLiveQuery } from '@/hooks/common/useLiveData';

/** The members whom `referrerId` referred, newest first. */
export function useReferrals(referrerId: string) {
  return usePagedLiveQuery<Referral>({
    path: 'referrals',
    where: [['referrerId', '==', referrerId]],
    orderBy: ['createdAt', 'desc'],
  });
}
