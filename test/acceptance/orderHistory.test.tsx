import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import type { OrderStatus } from '@/domain/orders/types';
import type { Backend } from '@/services/backend/createBackend';
import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { createRm16Line, findHeading } from '@/test/support/app/ordering';
import { createMember, createOrder, createStore } from '@/test/support/backend';
import { copyOrderToEarlierDays } from '@/test/support/backend/orderHistory';
import { waitUntil } from '@/test/support/waitUntil';

async function createMemberWithOrder(status: OrderStatus, giftBalanceSen = 0) {
  const [member, store] = await Promise.all([createMember({ giftBalanceSen }), createStore()]);
  const order = await createOrder({
    member,
    storeId: store.id,
    status,
    lines: [await createRm16Line()],
  });
  return { member, order };
}

/** Launches with 30 collected orders, and records the ID of each order that a listener receives. */
async function launchWithLongHistory() {
  const { member, order } = await createMemberWithOrder('collected');
  await copyOrderToEarlierDays(order, 29);
  const readOrderIds = new Set<string>();
  const wrapBackend = ({ database, ...backend }: Backend): Backend => ({
    ...backend,
    database: {
      ...database,
      watchQuery: (source, listener) =>
        database.watchQuery(source, {
          ...listener,
          onData(documents) {
            if (source.path === 'orders')
              documents.forEach((document) => readOrderIds.add((document as { id: string }).id));
            listener.onData(documents);
          },
        }),
    },
  });
  await launchApp({ user: member, wrapBackend });
  return readOrderIds;
}

test('a guest is invited to sign in', async () => {
  await launchApp();

  await openTab('Orders');

  await findHeading('Your orders live here');
});

test('active orders are listed above past ones, which are grouped by date', async () => {
  const { member, order } = await createMemberWithOrder('collected');
  await copyOrderToEarlierDays(order, 1);
  await createOrder({ member, storeId: order.storeId });
  await launchApp({ user: member });

  await openTab('Orders');

  await Promise.all([findHeading('In progress'), findHeading('Yesterday')]);
  const headings = screen.getAllByRole('heading', { name: /^(In progress|Today|Yesterday)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'In progress',
    'Today',
    'Yesterday',
  ]);
});

test('Home reads three orders of a long history', async () => {
  const readOrderIds = await launchWithLongHistory();

  await screen.findByRole('button', { name: 'Reorder' });

  expect(readOrderIds.size).toBe(3);
});

test('the list reads its next page when it reaches the end', async () => {
  const readOrderIds = await launchWithLongHistory();
  await openTab('Orders');
  await findHeading('Today');
  expect(readOrderIds.size).toBe(20);

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await waitUntil(() => readOrderIds.size === 30);
});

test('a cancelled order’s receipt shows what each source got back', async () => {
  const { member } = await createMemberWithOrder('cancelled', 1000);
  await launchApp({ user: member });
  await openTab('Orders');

  await press(/Cancelled/);

  expect(await screen.findByText('RM6.00 refunded')).toBeOnTheScreen();
  expect(screen.getByText('RM10.00 is back in your gift balance')).toBeOnTheScreen();
});

test('a receipt can be reordered', async () => {
  const { member } = await createMemberWithOrder('collected');
  await launchApp({ user: member });
  await openTab('Orders');
  await press(/Collected/);

  await press('Reorder');

  expect(await screen.findByRole('button', { name: 'Place order, RM16.00' })).toBeOnTheScreen();
});
