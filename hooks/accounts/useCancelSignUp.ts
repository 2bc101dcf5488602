import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useRuntime';

/** Signs out a user who has no profile yet. It works offline, where their Auth user remains. */
export function useCancelSignUp() {
  const { backend } = useServices();
  return useMutation({
    async mutationFn() {
      await Promise.allSettled([backend.call('cancelSignUp', {})]);
      await backend.auth.signOut();
    },
  });
}
