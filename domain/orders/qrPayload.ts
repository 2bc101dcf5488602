import type { Order } from './types';

export function createQrPayload(order: Pick<Order, 'id' | 'qrToken'>): string {
  return `${order.id}:${order.qrToken}`;
}

export function parseQrPayload(payload: string): { orderId: string; qrToken: string } | null {
  const [, orderId, qrToken] =
    /^([A-Za-z0-9][\w-]{0,63}):([\w-]{1,64})$/.exec(payload.trim()) ?? [];
  return orderId && qrToken ? { orderId, qrToken } : null;
}
