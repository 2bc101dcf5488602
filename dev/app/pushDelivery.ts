import { getDevServerUrl } from '@/dev/common/addresses';
import type { RecordedPush } from '@/dev/server/inboxRouter';

import { BACKEND_HOST } from './emulatorClient';
import type { FakePush } from './fakes/push';

const POLL_INTERVAL_MS = 1000;

/** Delivers the pushes that the dev server records for this device to its `onMessage`. */
export function startPushDelivery(push: FakePush): void {
  let seenCount = 0;

  async function deliverNewPushes() {
    if (push.permission.state !== 'granted') return;
    const response = await fetch(`${getDevServerUrl(BACKEND_HOST)}/api/pushes`);
    const pushes: RecordedPush[] = await response.json();
    const newPushes = pushes.slice(seenCount);
    seenCount = pushes.length;
    newPushes.filter(({ token }) => token === push.token).forEach(push.deliver);
  }

  // The app reports an unreachable backend itself, so a failed poll is only repeated.
  async function poll() {
    await Promise.allSettled([deliverNewPushes()]);
    setTimeout(poll, POLL_INTERVAL_MS);
  }
  void poll();
}
