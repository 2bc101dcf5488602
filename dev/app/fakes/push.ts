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
  let token = generateToken();
  let unhandledTap: ReceivedPush | undefined;

  return {
    ...createFakePermission(),
    register: async () => token,
    async unregister() {
      token = generateToken();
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

    get token() {
      return token;
    },
    deliver: messages.emit,
    /** A tap while the app is closed is handled by its next launch. */
    tap(push: ReceivedPush) {
      unhandledTap = push;
      taps.emit(push);
    },
    replaceToken() {
      token = generateToken();
      tokenChanges.emit(token);
    },
  };
}

export type FakePush = ReturnType<typeof createFakePush>;
