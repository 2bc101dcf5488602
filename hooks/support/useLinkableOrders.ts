import type { Order } from '@/domain/orders/types';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';

// An older order is linked through "Help" on its receipt.
const LINKABLE_ORDER_COUNT = 10;

export function useLinkableOrders() {
  const memberId = useMemberId();
  return useLiveQuery<Order>(
    memberId
      ? {
          path: 'orders',
          where: [['userId', '==', memberId]],
          orderBy: ['createdAt', 'desc'],
          limit: LINKABLE_ORDER_COUNT,
        }
      : undefined,
  );
}
