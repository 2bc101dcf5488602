import { screen } from '@testing-library/react-native';

import type { Member } from '@/domain/accounts/types';
import type { OrderStatus } from '@/domain/orders/types';
import type { Store } from '@/domain/stores/types';
import {
  createCartLine,
  createMember,
  createOrder,
  createStore,
  listDocuments,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

import { press } from './actions';
import { launchApp, type Device, type LaunchOptions } from './launchApp';

/** Cameron Greens, size M, with two chia seeds: RM16. */
export function createRm16Line() {
  return createCartLine('cameron-greens', {
    sizeCode: 'M',
    addOns: [{ choiceId: 'chia', qty: 2 }],
  });
}

interface CheckoutOptions extends LaunchOptions {
  memberFields?: Partial<Member>;
  storeFields?: Partial<Store>;
}

/** Opens Checkout as a new member at a new store, by default with a RM16 cart. */
export async function launchCheckout({
  memberFields,
  storeFields,
  ...options
}: CheckoutOptions = {}) {
  const [member, store] = await Promise.all([createMember(memberFields), createStore(storeFields)]);
  const app = await launchApp({
    user: member,
    storeId: store.id,
    cart: [await createRm16Line()],
    ...options,
  });
  await press(/^View cart/);
  return { ...app, member, store };
}

/** Presses "Place order", waits for the payment page and returns the pending order. */
export async function placeOrder({ device, member }: { device: Device; member: { id: string } }) {
  await press(/^Place order/);
  await waitUntil(() => device.webView.props);
  const orders = await listDocuments('orders', 'userId', member.id);
  return orders.filter(({ status }) => status === 'pendingPayment')[0];
}

/** Opens the tracking screen of a new member's order from its card on Home. */
export async function launchTracking({
  status,
  pickupAt,
}: { status?: OrderStatus; pickupAt?: string } = {}) {
  const [member, store] = await Promise.all([createMember(), createStore()]);
  const order = await createOrder({ member, storeId: store.id, status, pickupAt });
  const app = await launchApp({ user: member, storeId: store.id });
  await press(/Pickup number/);
  await screen.findByRole('img', { name: /^Pickup QR code/ });
  return { ...app, member, store, order };
}

export function findHeading(name: string | RegExp) {
  return waitUntil(() => screen.queryByRole('heading', { name }));
}
