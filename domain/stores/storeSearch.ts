import { calculateDistanceKm } from './distance';
import type { Coordinates, Store } from './types';

/** States that people know by more than one name. */
const STATE_NAMES = [
  ['Pulau Pinang', 'Penang', 'P. Pinang'],
  ['Melaka', 'Malacca'],
  ['Kuala Lumpur', 'KL', 'WP Kuala Lumpur', 'Wilayah Persekutuan Kuala Lumpur'],
  ['Negeri Sembilan', 'N. Sembilan', 'N9'],
].map((names) => names.map(normalizeText));

export interface StoreListing {
  store: Store;
  distanceKm?: number;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\s.,-]/g, '');
}

/** `search` has no separators, so it is compared with the name from each word onwards. */
function matchesName(name: string, search: string): boolean {
  const words = name.split(/[\s-]+/).map(normalizeText);
  return words.some((_, index) => words.slice(index).join('').startsWith(search));
}

function matchesSearch(store: Store, search: string): boolean {
  const state = normalizeText(store.state ?? store.address);
  const otherNames = STATE_NAMES.filter((names) =>
    names.some((name) => name === state || (name.length > 2 && state.includes(name))),
  ).flat();
  return (
    state.includes(search) ||
    matchesName(store.name, search) ||
    otherNames.some((name) => name.startsWith(search))
  );
}

/** Lists, in alphabetical order, the stores whose state or name matches `searchText`. */
export function listStoresByName(stores: Store[], searchText: string): StoreListing[] {
  const search = normalizeText(searchText);
  // `localeCompare` crosses into native code on Hermes, which is slow for a long list.
  return stores
    .filter((store) => search === '' || matchesSearch(store, search))
    .map((store) => ({ store, sortKey: store.name.toLowerCase() }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ store }) => ({ store }));
}

export function listStoresByDistance(
  stores: Store[],
  origin: Coordinates,
): Required<StoreListing>[] {
  return stores
    .map((store) => ({ store, distanceKm: calculateDistanceKm(origin, store) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
