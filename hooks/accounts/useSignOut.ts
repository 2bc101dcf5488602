import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useRuntime';
import { useUnregisterDevice } from '@/hooks/notifications/useUnregisterDevice';

export function useSignOut() {
  const { backend } = useServices();
  const unregisterDevice = useUnregisterDevice();
  return useMutation({
    async mutationFn() {
      await unregisterDevice();
      await backend.auth.signOut();
    },
  });
}
