import { SECOND_MS } from '@/domain/common/time';
import { useServices } from '@/hooks/common/useRuntime';
import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';

const TIMEOUT_MS = 5 * SECOND_MS;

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

  return () => rejectAfterTimeout(removeToken(), TIMEOUT_MS).catch(() => undefined);
}
