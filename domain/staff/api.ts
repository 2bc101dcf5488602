import type { EmptyObject, Endpoint } from '@/domain/common/api';

export const PAUSE_MINUTES = [10, 20, 30] as const;

/** Each acts on the caller's own store. */
export interface StaffApi {
  setItemAvailability: Endpoint<{ itemId: string; isAvailable: boolean }, EmptyObject>;
  pauseOrders: Endpoint<{ minutes: number }, EmptyObject>;
  resumeOrders: Endpoint<EmptyObject, EmptyObject>;
}
