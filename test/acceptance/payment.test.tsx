import { screen } from '@testing-library/react-native';

import { PAYMENT_RETURN_URL } from '@/domain/payments/types';
import type { Backend } from '@/services/backend/createBackend';
import { press } from '@/test/support/app/actions';
import { findHeading, launchCheckout, placeOrder } from '@/test/support/app/ordering';
import { readDocument, submitPayment } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

const WALLET_URL = 'tngdwallet://client/pay?id=1';
const FALLBACK_URL = 'https://wallet.example/pay';
const INTENT_URL = `intent://client/pay?id=1#Intent;scheme=tngdwallet;S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)};end`;

async function launchPayment() {
  const syncRequests: unknown[] = [];
  const wrapBackend = (backend: Backend): Backend => ({
    ...backend,
    call(name, request) {
      if (name === 'syncPayment') syncRequests.push(request);
      return backend.call(name, request);
    },
  });
  const app = await launchCheckout({ wrapBackend });
  const order = await placeOrder(app);
  await findHeading('Pay RM16.00');
  const page = await waitUntil(() => app.device.webView.props);
  page.onLoadEnd();
  return { ...app, order, page, syncRequests };
}

type Payment = Awaited<ReturnType<typeof launchPayment>>;

test('a successful payment opens tracking and clears the cart', async () => {
  const { order } = await launchPayment();

  await submitPayment(order.id);
  await findHeading('Order received');
  await press('Close');

  await screen.findByRole('button', { name: /^Order received/ });
  expect(screen.queryByRole('button', { name: /^View cart/ })).toBeNull();
});

describe('a link to a wallet', () => {
  it.each([WALLET_URL, INTENT_URL])(
    '%s opens the wallet and leaves the order pending',
    async (url) => {
      const { device, page, order } = await launchPayment();

      expect(page.shouldLoadUrl(url)).toBe(false);

      expect(await waitUntil(() => device.links.openedUrls[0])).toBe(WALLET_URL);
      expect(await readDocument('orders', order.id)).toMatchObject({ status: 'pendingPayment' });
    },
  );

  it('opens the fallback URL if the wallet is not installed', async () => {
    const { device, page } = await launchPayment();
    device.links.missingSchemes.push('tngdwallet');

    page.shouldLoadUrl(INTENT_URL);

    expect(await waitUntil(() => device.links.openedUrls[0])).toBe(FALLBACK_URL);
  });

  it('is explained if nothing opens it, and the order stays pending', async () => {
    const { device, page, order } = await launchPayment();
    device.links.missingSchemes.push('tngdwallet');

    page.shouldLoadUrl(WALLET_URL);

    expect(await screen.findByText(/couldn’t open your bank or wallet app/)).toBeOnTheScreen();
    expect(await readDocument('orders', order.id)).toMatchObject({ status: 'pendingPayment' });
  });
});

test.each<[string, (payment: Payment) => unknown]>([
  ['the return link in the page', ({ page }) => page.shouldLoadUrl(PAYMENT_RETURN_URL)],
  ['the return link from another app', ({ device }) => device.links.deliverUrl(PAYMENT_RETURN_URL)],
  ['returning to the foreground', ({ device }) => device.lifecycle.enterForeground()],
  ['closing the page', () => press('Close')],
])('%s has the server check the payment', async (_trigger, trigger) => {
  const payment = await launchPayment();

  await trigger(payment);

  expect(await waitUntil(() => payment.syncRequests[0])).toEqual({ paymentId: payment.order.id });
});

test('the return link alone does not mark the order paid', async () => {
  const { page, order } = await launchPayment();

  page.shouldLoadUrl(PAYMENT_RETURN_URL);

  await screen.findByRole('button', { name: 'Back to the payment page' });
  expect(await readDocument('orders', order.id)).toMatchObject({ status: 'pendingPayment' });
});

test('closing the page cancels nothing without a confirmation', async () => {
  const { order } = await launchPayment();

  await press('Close');
  await press('Keep paying');
  await submitPayment(order.id);

  await findHeading('Order received');
});

test('a confirmed cancellation returns to Checkout with the cart', async () => {
  await launchPayment();

  await press('Close');
  await press('Cancel payment');

  expect(await screen.findByText(/You cancelled the payment/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Place order, RM16.00' })).toBeOnTheScreen();
});

test('a page that fails to load can be loaded again', async () => {
  const { device, page } = await launchPayment();
  page.onError();
  await findHeading('The payment page didn’t load');

  await press('Try again');

  expect((await waitUntil(() => device.webView.props)).url).toBe(page.url);
});
