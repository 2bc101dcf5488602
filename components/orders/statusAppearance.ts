import type { IconName } from '@/components/common/Icon';
import type { StatusTone } from '@/components/common/statusTones';
import type { OrderStatus } from '@/domain/orders/types';

export const STATUS_APPEARANCE: Record<OrderStatus, { tone: StatusTone; icon: IconName }> = {
  pendingPayment: { tone: 'warning', icon: 'hourglass' },
  paid: { tone: 'brand', icon: 'receipt' },
  preparing: { tone: 'brand', icon: 'sync' },
  ready: { tone: 'success', icon: 'bag-check' },
  collected: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'neutral', icon: 'alert-circle' },
  cancelled: { tone: 'error', icon: 'close-circle' },
};
