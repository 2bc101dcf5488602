import type { OrderStatus } from './types';

export type OrderActor = 'member' | 'staff' | 'system';

interface OrderTransition {
  from: OrderStatus;
  to: OrderStatus;
  actors: readonly OrderActor[];
}

/** Every status change that an order can make. `collected`, `failed` and `cancelled` are final. */
export const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  { from: 'pendingPayment', to: 'paid', actors: ['system'] },
  { from: 'pendingPayment', to: 'failed', actors: ['system'] },
  { from: 'paid', to: 'preparing', actors: ['staff'] },
  { from: 'paid', to: 'cancelled', actors: ['member', 'staff', 'system'] },
  { from: 'preparing', to: 'ready', actors: ['staff'] },
  { from: 'preparing', to: 'cancelled', actors: ['staff', 'system'] },
  { from: 'ready', to: 'collected', actors: ['staff'] },
];

/** The status that a staff tap leads to. Only a scan or a handover goes past `ready`. */
export const STATUS_AFTER_TAP = { paid: 'preparing', preparing: 'ready' } as const;

export function isTransitionAllowed(from: OrderStatus, to: OrderStatus, actor: OrderActor) {
  return ORDER_TRANSITIONS.some(
    (transition) =>
      transition.from === from && transition.to === to && transition.actors.includes(actor),
  );
}

export function isFinalStatus(status: OrderStatus): boolean {
  return ORDER_TRANSITIONS.every(({ from }) => from !== status);
}
