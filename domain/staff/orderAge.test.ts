import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { buildQueueOrder } from '@/test/support/queueOrders';

import { getOrderAge } from './orderAge';
import { createQueueEntry, type QueueOrder } from './queue';

const DUE_AT = new Date('2027-03-01T04:00:00Z');

function addMinutes(minutes: number): Date {
  return addMilliseconds(DUE_AT, minutes * MINUTE_MS);
}

function getAgeAfter(minutes: number, overrides?: Partial<QueueOrder>) {
  const now = addMinutes(minutes);
  return getOrderAge(createQueueEntry(buildQueueOrder(1, DUE_AT, overrides), now), now);
}

test.each([
  [0, 'onTime'],
  [4, 'onTime'],
  [5, 'nearLimit'],
  [9, 'nearLimit'],
  [10, 'late'],
])('with prepMinutes 10, an order of %i minutes is %s', (minutes, level) => {
  expect(getAgeAfter(minutes)).toEqual({ level, minutes });
});

test('a scheduled order counts down to dueAt', () => {
  expect(getAgeAfter(-24.5, { pickupAt: addMinutes(10) })).toEqual({
    level: 'scheduled',
    minutes: 25,
  });
});

test('a ready order ages from the time it became ready', () => {
  const age = getAgeAfter(33, { status: 'ready', statusTimes: { ready: addMinutes(30) } });

  expect(age).toEqual({ level: 'onTime', minutes: 3 });
});

test('an age is never negative', () => {
  expect(getAgeAfter(-2).minutes).toBe(0);
});
