import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiFailure } from '@/domain/api';
import { useServices } from '@/hooks/common/useRuntime';
import type { SocialCredential, SocialProvider } from '@/services/socialSignIn/types';

const LINKED_PROVIDERS_KEY = ['linkedProviders'];

/** Shows a provider's sheet and passes its credential to `submit`, unless the user dismisses it. */
function useProviderMutation(submit: (credential: SocialCredential) => Promise<void>) {
  const { socialSignIn } = useServices();
  return useMutation({
    async mutationFn(provider: SocialProvider) {
      const credential = await socialSignIn.requestCredential(provider).catch(() => {
        throw new ApiFailure('providerFailed');
      });
      if (credential) await submit(credential);
    },
  });
}

/** `onCredential` runs before the session changes. Apple sends the name only once, in it. */
export function useProviderSignIn(onCredential: (credential: SocialCredential) => void) {
  const { backend } = useServices();
  return useProviderMutation((credential) => {
    onCredential(credential);
    return backend.auth.signInWithProvider(credential);
  });
}

export function useProviderLinking() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useProviderMutation(async (credential) => {
    await backend.auth.linkProvider(credential);
    await queryClient.invalidateQueries({ queryKey: LINKED_PROVIDERS_KEY });
  });
}

export function useLinkedProviders() {
  const { backend } = useServices();
  return useQuery({ queryKey: LINKED_PROVIDERS_KEY, queryFn: backend.auth.getLinkedProviders });
}
