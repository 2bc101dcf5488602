import { screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import type { Backend } from '@/services/backend/createBackend';
import { press } from '@/test/support/app/actions';
import {
  createRm16Line,
  findHeading,
  launchCheckout,
  placeOrder,
} from '@/test/support/app/ordering';
import {
  createCartLine,
  listDocuments,
  listPaymentIntents,
  submitPayment,
  waitUntilOrderStatus,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

/** Drops the first `placeOrder` request or its response. Every call then fails until `restore`. */
function createOutage(lostPart: 'request' | 'response') {
  let state: 'waiting' | 'down' | 'restored' = 'waiting';
  const wrapBackend = (backend: Backend): Backend => ({
    ...backend,
    async call(name, request) {
      if (name === 'placeOrder' && state === 'waiting') {
        state = 'down';
        if (lostPart === 'response') await backend.call(name, request);
      }
      if (state === 'down') throw new ApiFailure('unreachable');
      return backend.call(name, request);
    },
  });
  return { wrapBackend, restore: () => void (state = 'restored') };
}

async function placeOrderDuringOutage(lostPart: 'request' | 'response', giftBalanceSen = 0) {
  const { wrapBackend, restore } = createOutage(lostPart);
  const app = await launchCheckout({ wrapBackend, memberFields: { giftBalanceSen } });
  await press(/^Place order/);
  await screen.findByText(/We couldn’t confirm your order/);
  return { ...app, restore };
}

const queryCartBar = () => screen.queryByRole('button', { name: /^View cart/ });

describe('after a lost placeOrder response', () => {
  it('a second tap makes one order and one charge', async () => {
    const app = await placeOrderDuringOutage('response');
    app.restore();

    const order = await placeOrder(app);
    await submitPayment(order.id);

    await findHeading('Order received');
    expect(await listDocuments('orders', 'userId', app.member.id)).toHaveLength(1);
    expect(await listPaymentIntents(order.id)).toMatchObject([{ captured_amount: 16 }]);
  });

  it('a changed cart resumes the first order and places no other', async () => {
    const app = await placeOrderDuringOutage('response');
    await press('Increase Cameron Greens');
    app.restore();

    await placeOrder(app);

    expect(await listDocuments('orders', 'userId', app.member.id)).toMatchObject([
      { paidSen: 1600 },
    ]);
  });

  it('an order that the gift balance paid clears the cart at the next launch', async () => {
    const app = await placeOrderDuringOutage('response', 5000);

    await app.restart();

    await screen.findByRole('button', { name: /^Order received/ });
    await waitUntil(() => queryCartBar() === null);
  });
});

test('after a lost placeOrder request, a changed cart is placed', async () => {
  const app = await placeOrderDuringOutage('request');
  await press('Increase Cameron Greens');
  app.restore();

  await placeOrder(app);

  expect(await listDocuments('orders', 'userId', app.member.id)).toMatchObject([{ paidSen: 3200 }]);
});

describe('after a restart with a pending order', () => {
  async function restartWithPendingOrder() {
    const app = await launchCheckout();
    const order = await placeOrder(app);
    return { order, ...(await app.restart()) };
  }

  it('"Continue payment" pays it', async () => {
    const { order, device } = await restartWithPendingOrder();

    await press('Continue payment');
    await waitUntil(() => device.webView.props);
    await submitPayment(order.id);

    await findHeading('Order received');
  });

  it('"Cancel" fails it and keeps the cart', async () => {
    const { order } = await restartWithPendingOrder();

    await press('Cancel');
    await press('Cancel payment');

    await waitUntilOrderStatus(order.id, 'failed');
    await press('View cart, 1 item, RM16.00');
    expect(await screen.findByText(/You cancelled the payment/)).toBeOnTheScreen();
  });

  it('Checkout does not offer to order the cart again', async () => {
    await restartWithPendingOrder();

    await press(/^View cart/);

    expect(await screen.findByText('This order is waiting for payment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Place order/ })).toBeNull();
  });
});

test('an order paid while the app is closed leaves only the lines added since', async () => {
  const app = await launchCheckout();
  const order = await placeOrder(app);
  await app.close();
  await submitPayment(order.id);
  await waitUntilOrderStatus(order.id, 'paid');

  await app.restart({ cart: [await createRm16Line(), await createCartLine('cameron-greens')] });

  expect(
    await screen.findByRole('button', { name: 'View cart, 1 item, RM10.00' }),
  ).toBeOnTheScreen();
});
