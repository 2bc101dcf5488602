import type { Order } from '@/domain/orders/types';
import { useLiveQuery, usePagedLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';
import type { QuerySource } from '@/services/backend/sources';

const RECENT_ORDER_COUNT = 3;

function createSource(memberId: string, field: keyof Order, value: unknown): QuerySource<Order> {
  return {
    path: 'orders',
    where: [
      ['userId', '==', memberId],
      [field, '==', value],
    ],
    orderBy: ['createdAt', 'desc'],
    isPersisted: true,
  };
}

/** The last few collected orders, newest first. They decide the repeat order and the usual store. */
export function useRecentOrders() {
  const memberId = useMemberId();
  return useLiveQuery(
    memberId
      ? { ...createSource(memberId, 'status', 'collected'), limit: RECENT_ORDER_COUNT }
      : undefined,
  );
}

/** Every order that is no longer active, newest first, in pages. */
export function usePastOrders() {
  const memberId = useMemberId();
  return usePagedLiveQuery(memberId ? createSource(memberId, 'isActive', false) : undefined);
}
