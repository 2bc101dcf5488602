import { getOpeningStatus } from './openingHours';

const FRIDAY = '2027-03-05';
const SATURDAY = '2027-03-06';

function createStore(open, close, overrides = {}) {
  const hours = [0, 1, 2, 3, 4, 5, 6].map((dayOfWeek) => ({ dayOfWeek, open, close }));
  return { hours, closedToday: false, prepMinutes: 10, ...overrides };
}

function createInstant(date, time) {
  return new Date(`${date}T${time}:00+08:00`);
}

test.each([
  ['07:59', 'closed'],
  ['08:00', 'open'],
  ['21:29', 'open'],
  ['21:30', 'closesSoon'],
  ['22:00', 'closed'],
])('a store open 08:00–22:00 is, at %s, %s', (time, expectedState) => {
  const { state } = getOpeningStatus(createStore('08:00', '22:00'), createInstant(FRIDAY, time));
  expect(state).toBe(expectedState);
});

test.each([
  ['21:49', true],
  ['21:50', false],
])('with prepMinutes 10 and closing at 22:00, canOrder at %s is %s', (time, expected) => {
  const { canOrder } = getOpeningStatus(createStore('08:00', '22:00'), createInstant(FRIDAY, time));
  expect(canOrder).toBe(expected);
});

test.each([
  ['00:30', 'open'],
  ['01:30', 'closesSoon'],
  ['02:00', 'closed'],
])('hours of Friday 18:00–02:00 make Saturday %s %s', (time, expectedState) => {
  const store = createStore('', '', { hours: [{ dayOfWeek: 5, open: '18:00', close: '02:00' }] });
  expect(getOpeningStatus(store, createInstant(SATURDAY, time)).state).toBe(expectedState);
});

test('a 24-hour store does not close at midnight', () => {
  const status = getOpeningStatus(createStore('00:00', '00:00'), createInstant(FRIDAY, '23:55'));
  expect(status).toEqual({ state: 'open', canOrder: true, closesAt: undefined });
});

test('a 24-hour store closes at the start of a closed date', () => {
  const store = createStore('00:00', '00:00', { closedDates: [SATURDAY] });
  expect(getOpeningStatus(store, createInstant(FRIDAY, '23:45'))).toMatchObject({
    state: 'closesSoon',
    closesAt: createInstant(SATURDAY, '00:00'),
  });
});

test('between two intervals of a day, the store opens at the second', () => {
  const hours = [
    { dayOfWeek: 5, open: '14:30', close: '22:00' },
    { dayOfWeek: 5, open: '08:00', close: '12:30' },
  ];
  const status = getOpeningStatus(createStore('', '', { hours }), createInstant(FRIDAY, '13:00'));
  expect(status).toMatchObject({ state: 'closed', opensAt: createInstant(FRIDAY, '14:30') });
});

test('closedToday closes the store and promises no opening time', () => {
  const store = createStore('08:00', '22:00', { closedToday: true });
  const status = getOpeningStatus(store, createInstant(FRIDAY, '12:00'));
  expect(status).toMatchObject({ state: 'closed', canOrder: false, opensAt: undefined });
});

test.each([
  ['12:09', false],
  ['12:10', true],
])('with a pause until 12:10, canOrder at %s is %s', (time, expected) => {
  const store = createStore('08:00', '22:00', { pausedUntil: createInstant(FRIDAY, '12:10') });
  expect(getOpeningStatus(store, createInstant(FRIDAY, time)).canOrder).toBe(expected);
});
