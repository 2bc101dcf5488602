import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addMilliseconds, HOUR_MS, toMalaysianClock } from '@/domain/common/time';
import { press } from '@/test/support/app/actions';
import { createDevice } from '@/test/support/app/launchApp';
import { findHeading, launchCheckout, placeOrder } from '@/test/support/app/ordering';
import {
  createCartLine,
  createMember,
  createMenuItem,
  createOrder,
  listDocuments,
  submitPayment,
  updateDocument,
} from '@/test/support/backend';

async function expectBlocked(reason: string | RegExp) {
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
}

/** Open from an hour ago until an hour from now, by the clock that the server also uses. */
function listHoursAroundNow() {
  const [opensAt, closesAt] = [-HOUR_MS, HOUR_MS].map((offsetMs) =>
    toMalaysianClock(addMilliseconds(new Date(), offsetMs)),
  );
  const formatTime = (wallClock: Date) => wallClock.toISOString().slice(11, 16);
  return [
    { dayOfWeek: opensAt.getUTCDay(), open: formatTime(opensAt), close: formatTime(closesAt) },
  ];
}

describe('the cart', () => {
  it('reprices when a quantity changes', async () => {
    await launchCheckout();

    await press('Increase Cameron Greens');

    expect(await screen.findByRole('button', { name: 'Place order, RM32.00' })).toBeOnTheScreen();
  });

  it('is empty after its last line is removed', async () => {
    await launchCheckout();

    await press('Remove Cameron Greens');

    await findHeading('Your cart is empty');
  });

  it('survives a restart', async () => {
    const app = await launchCheckout();
    await press('Increase Cameron Greens');

    await app.restart();

    expect(
      await screen.findByRole('button', { name: 'View cart, 2 items, RM32.00' }),
    ).toBeOnTheScreen();
  });
});

describe('the payment method', () => {
  it('can be Apple Pay on iOS only', async () => {
    await launchCheckout();
    await screen.findByRole('radio', { name: 'Card' });

    expect(screen.queryByRole('radio', { name: 'Apple Pay' }) !== null).toBe(Platform.OS === 'ios');
  });

  it('is remembered after a restart', async () => {
    const app = await launchCheckout();
    await press('FPX banking', 'radio');

    await app.restart();
    await press(/^View cart/);

    expect(await screen.findByRole('radio', { name: 'FPX banking' })).toBeChecked();
  });
});

describe('Place order is blocked', () => {
  it('without a store', async () => {
    await launchCheckout({ storeId: undefined });

    await expectBlocked('Choose a store to place your order.');
  });

  it('while offline', async () => {
    const { device } = await launchCheckout();

    device.connectivity.setConnected(false);

    await expectBlocked(/Reconnect to place your order/);
  });

  it('while the store is paused', async () => {
    await launchCheckout({ storeFields: { pausedUntil: addMilliseconds(new Date(), HOUR_MS) } });

    await expectBlocked(/Orders resume at/);
  });

  it('when a line sells out', async () => {
    const item = await createMenuItem();
    const { store } = await launchCheckout({ cart: [await createCartLine(item.id)] });

    await updateDocument('menuItems', item.id, { unavailableStoreIds: [store.id] });

    await expectBlocked(/Remove or edit the unavailable drinks/);
    expect(screen.getByText('Sold out here')).toBeOnTheScreen();
  });

  it('below the RM2 minimum', async () => {
    const item = await createMenuItem({
      sizes: [{ code: 'S', label: 'Small', priceSen: 150, kcal: 5 }],
    });

    await launchCheckout({ cart: [await createCartLine(item.id)] });

    await expectBlocked(/Add RM0.50 more/);
  });
});

test('a price that rises during the request places nothing and shows the new total', async () => {
  const item = await createMenuItem();
  const { member } = await launchCheckout({
    cart: [await createCartLine(item.id)],
    wrapBackend: (backend) => ({
      ...backend,
      async call(name, request) {
        const sizes = [{ ...item.sizes[0], priceSen: 1100 }];
        if (name === 'placeOrder') await updateDocument('menuItems', item.id, { sizes });
        return backend.call(name, request);
      },
    }),
  });

  await press('Place order, RM10.00');

  expect(await screen.findByText(/it’s now RM11.00 to pay/)).toBeOnTheScreen();
  expect(await listDocuments('orders', 'userId', member.id)).toEqual([]);
});

describe('the pickup time', () => {
  it('grows from prepMinutes with the queue', async () => {
    const { store } = await launchCheckout();
    await screen.findByText('Ready in about 10 min');

    await createOrder({ member: await createMember(), storeId: store.id });

    expect(await screen.findByText('Ready in about 12 min')).toBeOnTheScreen();
  });

  it('is offered in 10-minute slots until the store closes', async () => {
    const device = createDevice();
    device.clock.set('2027-03-01T21:12:00+08:00');
    await launchCheckout({
      device,
      storeFields: { hours: [{ dayOfWeek: 1, open: '08:00', close: '22:00' }] },
    });

    await press(/^Pick up now.*Schedule$/);

    const slots = await screen.findAllByRole('radio', { name: /^\d+:\d+ pm$/ });
    expect(slots.map(({ props }) => props.accessibilityLabel)).toEqual([
      '9:30 pm',
      '9:40 pm',
      '9:50 pm',
    ]);
  });

  it('is sent with the order', async () => {
    const app = await launchCheckout({ storeFields: { hours: listHoursAroundNow() } });
    await press(/^Pick up now.*Schedule$/);
    const slots = await screen.findAllByRole('radio', { name: /^\d+:\d+ [ap]m$/ });
    const slotText = slots[2].props.accessibilityLabel;
    await press(slotText, 'radio');

    await submitPayment((await placeOrder(app)).id);

    await findHeading('You’re booked in');
    expect(screen.getByText(new RegExp(`^Pick up .*at ${slotText}$`))).toBeOnTheScreen();
  });
});
