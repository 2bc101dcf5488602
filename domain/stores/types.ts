import type { IsoDate } from '@/domain/common/time';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OpeningInterval {
  /** 0 is Sunday. */
  dayOfWeek: number;
  /** `HH:mm`. */
  open: string;
  /** `HH:mm`, exclusive. `close <= open` runs past midnight. */
  close: string;
}

export interface Store extends Coordinates {
  id: string;
  name: string;
  address: string;
  state?: string;
  hours: OpeningInterval[];
  closedToday: boolean;
  closedDates?: IsoDate[];
  timezone: string;
  prepMinutes: number;
  /** Staff have paused new orders until this instant. */
  pausedUntil?: Date;
}
