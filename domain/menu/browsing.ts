import { normalizeCode } from '@/domain/common/codes';

import { isInSeason, isSeasonal } from './availability';
import { DIETARY_TAGS, type DietaryTag, type MenuItem, type Size } from './types';

/** Every item with seasonal dates is listed here, in addition to its own category. */
const SEASONAL_CATEGORY = 'Seasonal';

export interface MenuFilter {
  query: string;
  tags: DietaryTag[];
  /** Absent for all categories. */
  category?: string;
}

export interface MenuSection {
  category: string;
  items: MenuItem[];
}

function compareItems(first: MenuItem, second: MenuItem): number {
  const getRank = ({ sortOrder }: MenuItem) => sortOrder ?? Number.MAX_SAFE_INTEGER;
  return getRank(first) - getRank(second) || first.name.localeCompare(second.name);
}

/** Returns the items that are in season, by `sortOrder` and then by name. */
export function listOfferedItems(items: MenuItem[], now: Date): MenuItem[] {
  return items.filter((item) => isInSeason(item, now)).sort(compareItems);
}

function getSectionCategory(item: MenuItem): string {
  return isSeasonal(item) ? SEASONAL_CATEGORY : item.category;
}

/** Returns the seasonal category, if it has items, and then the others in menu order. */
export function listCategories(items: MenuItem[]): string[] {
  const seasonalItems = items.filter(isSeasonal);
  return [
    ...new Set([
      ...seasonalItems.map(getSectionCategory),
      ...items.filter((item) => !isSeasonal(item)).map(({ category }) => category),
      ...seasonalItems.map(({ category }) => category),
    ]),
  ];
}

/** Each word of `query` must occur in the name or an ingredient, ignoring case and hyphens. */
function matchesQuery(item: MenuItem, query: string): boolean {
  const searchedTexts = [item.name, ...item.ingredients].map(normalizeCode);
  return query
    .split(/[\s,]+/)
    .map(normalizeCode)
    .every((word) => searchedTexts.some((text) => text.includes(word)));
}

/** Groups the matching items into sections. No item occurs twice, and no section is empty. */
export function filterMenu(
  items: MenuItem[],
  { query, tags, category }: MenuFilter,
): MenuSection[] {
  const matches = items.filter(
    (item) => tags.every((tag) => item.tags.includes(tag)) && matchesQuery(item, query),
  );
  const sections = (category ? [category] : listCategories(items)).map((sectionCategory) => ({
    category: sectionCategory,
    items: matches.filter(
      (item) => getSectionCategory(item) === sectionCategory || item.category === category,
    ),
  }));
  return sections.filter((section) => section.items.length > 0);
}

/** Returns the members of `tags` that the menu can filter by, in display order. */
export function pickDietaryTags(tags: string[]): DietaryTag[] {
  const normalizedTags = tags.map(normalizeCode);
  return DIETARY_TAGS.filter((tag) => normalizedTags.includes(normalizeCode(tag)));
}

/** `parseMenuItem` guarantees at least one size. */
export function getCheapestSize({ sizes }: MenuItem): Size {
  return sizes.reduce((cheapest, size) => (size.priceSen < cheapest.priceSen ? size : cheapest));
}
