import { screen } from '@testing-library/react-native';

import type { CallableName } from '@/domain/api';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { Order, OrderStatus } from '@/domain/orders/types';
import type { Backend } from '@/services/backend/createBackend';
import { createMember, createOrder, createStaff, createStore } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

import { press } from './actions';
import { launchApp, type Device, type LaunchOptions } from './launchApp';

/** A new store with one staff member, one member, and an order of that member per status. */
export async function createCounter<const Statuses extends OrderStatus[]>(...statuses: Statuses) {
  const store = await createStore();
  const [staff, member] = await Promise.all([createStaff(store.id), createMember()]);
  const orders: Order[] = [];
  for (const status of statuses)
    orders.push(await createOrder({ member, storeId: store.id, status }));
  return { store, staff, member, orders: orders as { [Index in keyof Statuses]: Order } };
}

/** Launches the app as `staff`, and waits until the queue has loaded. */
export async function launchQueue(staff: { id: string }, options?: LaunchOptions) {
  const app = await launchApp({ user: staff, ...options });
  await app.view.findByText(/^Live/);
  return app;
}

/** Waits until the tabs show these order counts. */
export async function waitForCounts(
  counts: Partial<Record<'Paid' | 'Preparing' | 'Ready', number>>,
  view = screen,
) {
  for (const [name, count] of Object.entries(counts)) {
    await view.findByRole('tab', { name: `${name}, ${count}` });
  }
}

export async function openScanner(device: Device) {
  await press('Scan pickup');
  await waitUntil(() => device.camera.viewfinder.isActive);
}

export async function scanOrder(device: Device, order: Order) {
  await openScanner(device);
  device.camera.scan(createQrPayload(order));
}

/** Records the requests to callable `name`. Each is sent once `gate` resolves, or fails with it. */
export function interceptCallable(name: CallableName, gate?: Promise<void>) {
  const requests: unknown[] = [];
  function wrapBackend(backend: Backend): Backend {
    return {
      ...backend,
      async call(calledName, request) {
        if (calledName === name) {
          requests.push(request);
          await gate;
        }
        return backend.call(calledName, request);
      },
    };
  }
  return { requests, wrapBackend };
}

export function createGate() {
  const controls = { open: () => {}, fail: (_error: Error) => {} };
  const promise = new Promise<void>((open, fail) => Object.assign(controls, { open, fail }));
  return { promise, ...controls };
}
