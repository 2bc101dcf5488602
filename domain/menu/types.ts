import type { IsoDate } from '@/domain/common/time';

export const DIETARY_TAGS = ['vegan', 'dairy-free', 'no-added-sugar'] as const;
export type DietaryTag = (typeof DIETARY_TAGS)[number];

/** Items in this category are not drinks, so "any drink" vouchers exclude them. */
export const MERCHANDISE_CATEGORY = 'Merchandise';

export interface Size {
  code: string;
  label: string;
  priceSen: number;
  kcal: number;
}

/** An option or an add-on. */
export interface Choice {
  id: string;
  label: string;
  priceSen: number;
  kcal: number;
}

export interface OptionGroup {
  id: string;
  name: string;
  min: number;
  max: number;
  choices: Choice[];
}

export interface MenuItem {
  id: string;
  name: string;
  category: string;
  description: string;
  ingredients: string[];
  tags: string[];
  imageUrl?: string;
  /** Background behind the transparent image, `#RRGGBB`. */
  tileColor?: string;
  /** Where the main ingredient grows, such as "Cameron Highlands, Pahang". */
  farmOrigin?: string;
  /** Lower values are listed first. */
  sortOrder?: number;
  seasonalFrom?: IsoDate;
  seasonalTo?: IsoDate;
  sizes: Size[];
  optionGroups: OptionGroup[];
  addOns: Choice[];
  unavailableStoreIds: string[];
}

export type MenuItemsById = ReadonlyMap<string, MenuItem>;

/** One unit of a menu item as the member customised it. */
export interface ItemSelection {
  itemId: string;
  sizeCode: string;
  choiceIds: string[];
  addOns: { choiceId: string; qty: number }[];
}

/** Stored at `users/{uid}/favourites/{id}`, written by its owner. */
export interface Favourite extends ItemSelection {
  id: string;
  createdAt: Date;
}
