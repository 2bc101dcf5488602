import type { Order } from '@/domain/orders/types';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';

/** The member's unfinished orders, newest first. They are saved for offline use. */
export function useActiveOrders() {
  const memberId = useMemberId();
  return useLiveQuery<Order>(
    memberId
      ? {
          path: 'orders',
          where: [
            ['userId', '==', memberId],
            ['isActive', '==', true],
          ],
          orderBy: ['createdAt', 'desc'],
          isPersisted: true,
        }
      : undefined,
  );
}
