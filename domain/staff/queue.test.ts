import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { buildQueueOrder } from '@/test/support/queueOrders';

import { buildQueueColumns, createQueueEntry, isSameQueueEntry, searchQueue } from './queue';

const NOW = new Date('2027-03-01T04:00:00Z');
const LATER = addMilliseconds(NOW, 20 * MINUTE_MS);

test('a column lists the earliest due order first', () => {
  const { paid } = buildQueueColumns([buildQueueOrder(1, LATER), buildQueueOrder(2, NOW)], NOW);

  expect(paid.map(({ pickupNumber }) => pickupNumber)).toEqual(['002', '001']);
});

test('a requested status moves an order forward', () => {
  expect(createQueueEntry(buildQueueOrder(1, NOW), NOW, 'preparing').status).toBe('preparing');
});

test('a requested status never moves an order back', () => {
  const order = buildQueueOrder(1, NOW, { status: 'ready' });

  expect(createQueueEntry(order, NOW, 'preparing').status).toBe('ready');
});

test('a scheduled order comes due at dueAt', () => {
  const order = buildQueueOrder(1, LATER, { pickupAt: addMilliseconds(LATER, 10 * MINUTE_MS) });

  expect(createQueueEntry(order, NOW).isDue).toBe(false);
  expect(createQueueEntry(order, LATER).isDue).toBe(true);
});

test('an unscheduled order is due on a device whose clock is behind', () => {
  expect(createQueueEntry(buildQueueOrder(1, LATER), NOW).isDue).toBe(true);
});

test('a new estimate does not change an entry', () => {
  const revisedOrder = buildQueueOrder(1, new Date(NOW), { ordersAhead: 3, readyEta: LATER });

  expect(
    isSameQueueEntry(
      createQueueEntry(buildQueueOrder(1, NOW), NOW),
      createQueueEntry(revisedOrder, NOW),
    ),
  ).toBe(true);
});

describe('searchQueue', () => {
  const columns = buildQueueColumns(
    [
      buildQueueOrder(7, NOW, { customerName: 'Mei Ling' }),
      buildQueueOrder(43, NOW, { customerName: 'Mei-Yee', status: 'ready' }),
      buildQueueOrder(120, NOW, { customerName: undefined, status: 'ready' }),
    ],
    NOW,
  );

  test.each([
    [' ', ['043', '120']],
    ['43', ['043']],
    ['#043', ['043']],
    ['MEI', ['043', '007']],
    ['mei yee ', ['043']],
    ['Zul', []],
  ])('"%s" finds %j', (query, expectedNumbers) => {
    expect(searchQueue(columns, query).map(({ pickupNumber }) => pickupNumber)).toEqual(
      expectedNumbers,
    );
  });
});
