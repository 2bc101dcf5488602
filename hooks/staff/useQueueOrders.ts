import { SECOND_MS } from '@/domain/common/time';
import { PICKUP_NUMBER_COUNT } from '@/domain/orders/pickupNumber';
import { QUEUE_STATUSES } from '@/domain/orders/types';
import type { QueueOrder } from '@/domain/staff/queue';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useStaffStoreId } from '@/hooks/common/useSession';

/** How often the queue recalculates ages and due times. */
export const QUEUE_TICK_MS = 5 * SECOND_MS;

/** The paid, preparing and ready orders of the staff member's store, live. */
export function useQueueOrders() {
  const storeId = useStaffStoreId();
  return useLiveQuery<QueueOrder>(
    storeId
      ? {
          path: 'orders',
          where: [
            ['storeId', '==', storeId],
            ['isActive', '==', true],
            ['status', 'in', QUEUE_STATUSES],
          ],
          limit: PICKUP_NUMBER_COUNT,
        }
      : undefined,
  );
}
