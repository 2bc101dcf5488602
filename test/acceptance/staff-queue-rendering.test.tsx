import { screen } from '@testing-library/react-native';

import { OrderLineList } from '@/components/staff/OrderLineList';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { QueueOrder } from '@/domain/staff/queue';
import type { Backend } from '@/services/backend/createBackend';
import type { SourceListener } from '@/services/backend/sources';
import { createCounter, launchQueue, waitForCounts } from '@/test/support/app/staffCounter';
import { buildQueueOrder } from '@/test/support/queueOrders';

// Each render of a card renders its line list once.
jest.mock('@/components/staff/OrderLineList', () => ({ OrderLineList: jest.fn(() => null) }));

const ORDER_COUNT = 200;
const renderedCards = jest.mocked(OrderLineList);

/** Feeds the queue's listener directly: 200 stored orders would run 200 triggers in the emulator. */
async function launchWithFullQueue() {
  const { staff } = await createCounter();
  const dueAt = new Date();
  const buildOrders = (getOverrides: (index: number) => Partial<QueueOrder>) =>
    Array.from({ length: ORDER_COUNT }, (_, index) =>
      buildQueueOrder(index, new Date(dueAt), getOverrides(index)),
    );
  let queueListener: SourceListener<unknown[]>;

  function wrapBackend(backend: Backend): Backend {
    const watchQuery: Backend['database']['watchQuery'] = (source, listener) => {
      const isQueueSource = source.path === 'orders' && source.where?.[0]?.[0] === 'storeId';
      if (!isQueueSource) return backend.database.watchQuery(source, listener);
      queueListener = listener;
      queueListener.onData(buildOrders(() => ({})));
      return () => {};
    };
    return { ...backend, database: { ...backend.database, watchQuery } };
  }

  const { device } = await launchQueue(staff, { wrapBackend });
  await screen.findByText('005');
  renderedCards.mockClear();
  return {
    device,
    dueAt,
    replaceOrders: (getOverrides: (index: number) => Partial<QueueOrder>) =>
      queueListener.onData(buildOrders(getOverrides)),
  };
}

test('only the cards near the viewport are mounted', async () => {
  await launchWithFullQueue();

  expect(screen.getAllByRole('button', { name: /^Start preparing/ }).length).toBeLessThan(30);
});

test('one status change that revises every estimate renders at most two cards', async () => {
  const { replaceOrders } = await launchWithFullQueue();

  replaceOrders((index) => (index === 0 ? { status: 'preparing' } : { ordersAhead: index }));

  await waitForCounts({ Paid: ORDER_COUNT - 1, Preparing: 1 });
  await screen.findByRole('button', { name: 'Mark ready, order 000' });
  expect(renderedCards.mock.calls.length).toBeLessThanOrEqual(2);
});

test('ages advance without rendering a card', async () => {
  const { device, dueAt } = await launchWithFullQueue();

  device.clock.set(addMilliseconds(dueAt, 7 * MINUTE_MS));
  device.lifecycle.enterForeground();

  await screen.findAllByText('7 min');
  expect(renderedCards).not.toHaveBeenCalled();
});
