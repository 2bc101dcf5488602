import { listStoresByName } from './storeSearch';

const STORES = [
  { name: 'Petik Jonker', state: 'Melaka', address: 'Jalan Hang Jebat' },
  { name: 'Petik Gurney', state: 'Pulau Pinang', address: 'Persiaran Gurney' },
  { name: 'Petik Bangsar', address: 'Jalan Telawi 3, 59100 Kuala Lumpur' },
  { name: 'Petik Ipoh', state: 'Perak', address: 'Jalan Kuala Lumpur' },
];

function searchNames(searchText) {
  return listStoresByName(STORES, searchText).map(({ store }) => store.name);
}

test.each([
  ['Penang', 'Petik Gurney'],
  [' pulau  PINANG ', 'Petik Gurney'],
  ['malacca', 'Petik Jonker'],
  ['K.L.', 'Petik Bangsar'],
  ['kuala-lumpur', 'Petik Bangsar'],
  ['pera', 'Petik Ipoh'],
  ['jonker', 'Petik Jonker'],
])('the search "%s" finds only %s', (searchText, expectedName) => {
  expect(searchNames(searchText)).toEqual([expectedName]);
});

test('an empty search lists every store alphabetically', () => {
  expect(searchNames('')).toEqual(['Petik Bangsar', 'Petik Gurney', 'Petik Ipoh', 'Petik Jonker']);
});

test.each([
  ['shah alam', { name: 'Petik Shah Alam', state: 'Selangor' }],
  ['Kuala Lumpur', { name: 'Petik Sentral', state: 'KL' }],
  ['KL', { name: 'Petik Park', address: '3 Jalan Penang, 50450 Kuala Lumpur' }],
])('the search "%s" finds %j', (searchText, store) => {
  expect(listStoresByName([store], searchText)).toEqual([{ store }]);
});
