import { parseMenuItem } from './parseMenuItem';

const SIZE = { code: 'M', label: 'Medium', priceSen: 1200, kcal: 150 };
const FIELDS = { id: 'greens', name: 'Greens', category: 'Juices', sizes: [SIZE] };

function listFaultyFields(overrides) {
  return parseMenuItem({ ...FIELDS, ...overrides }).problems.map(({ field }) => field);
}

test('tags ignore case, spaces and hyphens', () => {
  const { value } = parseMenuItem({ ...FIELDS, tags: ['Vegan', 'Dairy Free', 'noAddedSugar'] });
  expect(value.tags).toEqual(['vegan', 'dairy-free', 'no-added-sugar']);
});

test.each(['12.00', '1200', 12.5, -1])('the price %p excludes the item', (priceSen) => {
  expect(listFaultyFields({ sizes: [{ ...SIZE, priceSen }] })).toEqual(['sizes[0].priceSen']);
});

test.each(['01/02/2027', '2027-02-30'])('the date %s excludes the item', (seasonalFrom) => {
  expect(listFaultyFields({ seasonalFrom })).toEqual(['seasonalFrom']);
});

test('a group that requires more choices than it has excludes the item', () => {
  const optionGroups = [{ id: 'ice', name: 'Ice', min: 1, max: 1, choices: [] }];
  expect(listFaultyFields({ optionGroups })).toEqual(['optionGroups[0].min']);
});

test('every problem is reported in one pass', () => {
  expect(listFaultyFields({ name: '', sizes: [SIZE, SIZE], addOns: 'chia' })).toEqual([
    'name',
    'addOns',
    'sizes',
  ]);
});
