import { DIETARY_TAGS, type MenuItem } from '@/domain/menu/types';

export interface DrinkRecipe extends Pick<
  MenuItem,
  'id' | 'name' | 'description' | 'ingredients' | 'tags' | 'farmOrigin' | 'tileColor'
> {
  smallSize: { priceSen: number; kcal: number };
  /** The first and last day of the season, in days from today. */
  seasonDayOffsets?: [number, number];
  unavailableStoreIds?: string[];
}

export const ALL_DIETARY_TAGS = [...DIETARY_TAGS];
