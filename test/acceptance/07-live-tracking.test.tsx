import { screen } from '@testing-library/react-native';

import { findHeading, launchTracking } from '@/test/support/app/ordering';
import { listPushes, moveOrderTo, readDocument } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

/** The specification's limit for a status change to reach the screen. */
const UPDATE_TIMEOUT_MS = 5000;

test('tracking shows Ready within 5 seconds of staff advancing the order', async () => {
  const { order } = await launchTracking();
  await findHeading('Order received');

  await moveOrderTo(order.id, 'ready');

  expect(
    await screen.findByText('Show this code at the counter', {}, { timeout: UPDATE_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

test('a push arrives when the order is ready', async () => {
  const { member, order } = await launchTracking();
  const token = await waitUntil(async () => (await readDocument('users', member.id))?.pushToken);

  await moveOrderTo(order.id, 'ready');

  const readyPush = await waitUntil(async () =>
    (await listPushes(token)).find(({ title }) => title.includes('ready')),
  );
  expect(readyPush.title).toBe(`Order ${order.pickupNumber} is ready`);
});
