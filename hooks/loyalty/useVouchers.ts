import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import type { Voucher } from '@/domain/loyalty/types';
import { useLiveQuery, usePagedLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';
import type { QuerySource } from '@/services/backend/sources';

const MAX_LATEST_VOUCHER_COUNT = 30;

function createVouchersSource(memberId: string): QuerySource<Voucher> {
  return {
    path: 'vouchers',
    where: [['userId', '==', memberId]],
    orderBy: ['validTo', 'desc'],
    parse: parseVoucher,
  };
}

/** The member's vouchers that end last, which puts the unexpired ones first. Some may be used. */
export function useLatestVouchers() {
  const memberId = useMemberId();
  return useLiveQuery(
    memberId ? { ...createVouchersSource(memberId), limit: MAX_LATEST_VOUCHER_COUNT } : undefined,
  );
}

export function usePagedVouchers() {
  const memberId = useMemberId();
  return usePagedLiveQuery(memberId ? createVouchersSource(memberId) : undefined);
}
