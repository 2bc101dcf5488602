import { SECOND_MS } from '@/domain/common/time';
import { useServices } from '@/hooks/common/useRuntime';

const TIMEOUT_MS = 5 * SECOND_MS;

function resolveWithinTimeout(operation: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, TIMEOUT_MS);
    void Promise.allSettled([operation]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Returns the function that stops this device's pushes. It never rejects or blocks sign-out. */
export function useUnregisterDevice(): () => Promise<void> {
  const { push, backend } = useServices();

  async function removeToken(): Promise<void> {
    if ((await push.getPermission()) === 'undetermined') return;
    try {
      await backend.call('unregisterPushToken', { token: await push.register() });
    } catch {
      // The server removes a revoked token when a push to it next fails.
      await push.unregister();
    }
  }

  return () => resolveWithinTimeout(removeToken());
}
