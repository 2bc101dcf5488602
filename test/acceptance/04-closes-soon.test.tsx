import { screen, within } from '@testing-library/react-native';

import { press } from '@/test/support/app/actions';
import { createDevice } from '@/test/support/app/launchApp';
import { launchCheckout } from '@/test/support/app/ordering';
import { listDocuments } from '@/test/support/backend';

const HOURS = [0, 1, 2, 3, 4, 5, 6].map((dayOfWeek) => ({
  dayOfWeek,
  open: '08:00',
  close: '22:00',
}));

function launchAt2140(prepMinutes: number) {
  const device = createDevice();
  device.clock.set('2027-03-01T21:40:00+08:00');
  device.location.permission.answer = 'denied';
  return launchCheckout({
    device,
    storeFields: { name: 'A Petik Closing', hours: HOURS, prepMinutes },
  });
}

test('at 21:40, a store that closes at 22:00 shows "Closes soon"', async () => {
  await launchAt2140(25);

  await press(/^A Petik Closing.*Change$/);

  await screen.findByRole('button', { name: 'Order here: A Petik Closing' });
  const card = screen
    .getAllByTestId('store-card')
    .find((element) => within(element).queryByText('A Petik Closing'));
  expect(card).toHaveTextContent(/Closes soon/);
});

test('with prepMinutes 25, Place order is blocked and says why', async () => {
  const { member } = await launchAt2140(25);

  expect(await screen.findByText(/A Petik Closing closes at 10:00 pm/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
  expect(await listDocuments('orders', 'userId', member.id)).toEqual([]);
});

test('with prepMinutes 10, Place order is available', async () => {
  await launchAt2140(10);

  expect(
    await screen.findByRole('button', { name: /^Place order/, disabled: false }),
  ).toBeOnTheScreen();
});
