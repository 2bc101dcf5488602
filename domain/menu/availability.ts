import { getMalaysianDate } from '@/domain/common/time';

import type { MenuItem } from './types';

export function isSeasonal(item: MenuItem): boolean {
  return item.seasonalFrom !== undefined || item.seasonalTo !== undefined;
}

/** Both seasonal dates are inclusive. An item without them is always in season. */
export function isInSeason(item: MenuItem, now: Date): boolean {
  if (!isSeasonal(item)) return true;
  const today = getMalaysianDate(now);
  return (item.seasonalFrom ?? today) <= today && today <= (item.seasonalTo ?? today);
}

export function isSoldOut(item: MenuItem, storeId: string | undefined): boolean {
  return storeId !== undefined && item.unavailableStoreIds.includes(storeId);
}
