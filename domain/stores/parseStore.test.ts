import { parseStore } from './parseStore';

const FIELDS = {
  id: 'bangsar',
  name: 'Petik Bangsar',
  address: 'Jalan Telawi 3',
  lat: 3.13,
  lng: 101.67,
  prepMinutes: 8,
};

function parseOpeningTime(open) {
  return parseStore({ ...FIELDS, hours: [{ dayOfWeek: 1, open, close: '22:00' }] });
}

test('absent lists are empty', () => {
  expect(parseStore(FIELDS).value).toMatchObject({ hours: [], closedDates: [] });
});

test.each(['8:00', '08:00', ' 8.00 '])('the time "%s" is read as 08:00', (open) => {
  expect(parseOpeningTime(open).value.hours[0].open).toBe('08:00');
});

test.each(['8am', '25:00', '800', 8])('the time %p is reported with its path', (open) => {
  expect(parseOpeningTime(open).problems).toEqual([
    expect.objectContaining({ field: 'hours[0].open', value: JSON.stringify(open) }),
  ]);
});

test('a closed date may be a timestamp, which is read in Malaysian time', () => {
  const closedDates = [new Date('2027-02-05T16:00:00Z'), '2027-02-07'];
  expect(parseStore({ ...FIELDS, closedDates }).value.closedDates).toEqual([
    '2027-02-06',
    '2027-02-07',
  ]);
});

test('swapped coordinates are reported with the fix', () => {
  expect(parseStore({ ...FIELDS, lat: 101.67, lng: 3.13 }).problems).toEqual([
    { field: 'lat', value: '101.67', fix: 'Swap lat and lng.' },
  ]);
});
