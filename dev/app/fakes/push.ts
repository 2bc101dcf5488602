import type { ReceivedPush } from '@/services/push/types';

import { createEmitter } from './emitter';
import { createFakePermission } from './permission';

function generateToken(): string {
  return `android:fake-${Math.random().toString(36).slice(2)}`;
}

export function createFakePush() {
  const messages = createEmitter<ReceivedPush>();
  const taps = createEmitter<ReceivedPush>();
  const tokenChanges = createEmitter<string>();
  let unhandledTap: ReceivedPush | undefined;

  const fake = {
    ...createFakePermission(),
    token: generateToken(),
    register: async (): Promise<string> => fake.token,
    async unregister() {
      fake.token = generateToken();
    },
    onTokenChange: tokenChanges.subscribe,
    onMessage: messages.subscribe,
    onOpen(handler: (push: ReceivedPush) => void) {
      function handleTap(push: ReceivedPush) {
        unhandledTap = undefined;
        handler(push);
      }
      if (unhandledTap) handleTap(unhandledTap);
      return taps.subscribe(handleTap);
    },
    async setChannelNames() {},

    deliver: messages.emit,
    /** A tap while the app is closed is handled by its next launch. */
    tap(push: ReceivedPush) {
      unhandledTap = push;
      taps.emit(push);
    },
    replaceToken() {
      fake.token = generateToken();
      tokenChanges.emit(fake.token);
    },
  };
  return fake;
}

export type FakePush = ReturnType<typeof createFakePush>;
