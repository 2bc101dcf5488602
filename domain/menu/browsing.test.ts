import { buildMenuItem } from '@/test/support/menuValues';

import {
  filterMenu,
  getCheapestSize,
  listCategories,
  listOfferedItems,
  pickDietaryTags,
  type MenuFilter,
} from './browsing';
import type { MenuItem } from './types';

const MENU = [
  buildMenuItem('Watermelon Cooler', {
    ingredients: ['Watermelon', 'Lime'],
    tags: ['vegan', 'no-added-sugar'],
  }),
  buildMenuItem('Dragon Fruit Glow', {
    ingredients: ['Dragon fruit', 'Lime'],
    tags: ['vegan'],
    seasonalTo: '2027-03-31',
  }),
  buildMenuItem('Banana Oat', { category: 'Smoothies', ingredients: ['Banana', 'Milk'] }),
];

const getNames = (items: MenuItem[]) => items.map(({ name }) => name);

function findNames(filter: Partial<MenuFilter>): string[] {
  return getNames(
    filterMenu(MENU, { query: '', tags: [], ...filter }).flatMap(({ items }) => items),
  );
}

describe('listOfferedItems', () => {
  const seasonalItem = buildMenuItem('Mango', {
    seasonalFrom: '2027-03-01',
    seasonalTo: '2027-03-31',
  });

  test.each([
    ['2027-02-28T23:59:59+08:00', 0],
    ['2027-03-01T00:00:00+08:00', 1],
    ['2027-03-31T23:59:59+08:00', 1],
    ['2027-04-01T00:00:00+08:00', 0],
  ])('at %s, offers %i March specials', (instant, expectedCount) => {
    expect(listOfferedItems([seasonalItem], new Date(instant))).toHaveLength(expectedCount);
  });

  test('sorts by sortOrder, and items without one last by name', () => {
    const items = [
      buildMenuItem('B'),
      buildMenuItem('Y', { sortOrder: 2 }),
      buildMenuItem('A'),
      buildMenuItem('Z', { sortOrder: 1 }),
    ];
    expect(getNames(listOfferedItems(items, new Date(0)))).toEqual(['Z', 'Y', 'A', 'B']);
  });
});

describe('listCategories', () => {
  test('lists the seasonal category first', () => {
    expect(listCategories(MENU)).toEqual(['Seasonal', 'Juices', 'Smoothies']);
  });

  test('omits the seasonal category when no item has seasonal dates', () => {
    expect(listCategories([buildMenuItem('Orange')])).toEqual(['Juices']);
  });
});

describe('filterMenu', () => {
  test('lists each item once without a filter', () => {
    expect(findNames({})).toEqual(['Dragon Fruit Glow', 'Watermelon Cooler', 'Banana Oat']);
  });

  test.each(['dragon', '  DRAGON  fruit ', 'dragonfruit', 'dragon-fruit', 'glow lime'])(
    'finds one drink for the query "%s"',
    (query) => {
      expect(findNames({ query })).toEqual(['Dragon Fruit Glow']);
    },
  );

  test('searches ingredients', () => {
    expect(findNames({ query: 'milk' })).toEqual(['Banana Oat']);
  });

  test('treats pattern characters in the query as text', () => {
    expect(findNames({ query: '.*(' })).toEqual([]);
  });

  test('requires every selected tag', () => {
    expect(findNames({ tags: ['vegan', 'no-added-sugar'] })).toEqual(['Watermelon Cooler']);
  });

  test('includes a seasonal item in its own category', () => {
    expect(findNames({ category: 'Juices' })).toEqual(['Watermelon Cooler', 'Dragon Fruit Glow']);
  });

  test('includes only seasonal items in the seasonal category', () => {
    expect(findNames({ category: 'Seasonal' })).toEqual(['Dragon Fruit Glow']);
  });

  test('returns no section without a matching item', () => {
    expect(filterMenu(MENU, { query: 'banana', tags: [] })).toHaveLength(1);
  });
});

test('pickDietaryTags keeps only the filterable tags, in any spelling', () => {
  expect(pickDietaryTags(['No added sugar', 'halal', 'VEGAN'])).toEqual([
    'vegan',
    'no-added-sugar',
  ]);
});

test('getCheapestSize ignores the order of the sizes', () => {
  const sizes = [
    { code: 'L', label: 'L', priceSen: 1400, kcal: 200 },
    { code: 'S', label: 'S', priceSen: 900, kcal: 110 },
  ];
  expect(getCheapestSize(buildMenuItem('Orange', { sizes })).code).toBe('S');
});
