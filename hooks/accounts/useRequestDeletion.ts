import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DELETION_DEADLINE_DAY_COUNT } from '@/domain/accounts/deletion';
import { useServices } from '@/hooks/common/useRuntime';
import type { AppServices } from '@/services/types';
import { showToast } from '@/state/toastStore';

/** Reauthenticates an Apple member. Deletion proceeds without a code, so a failure is ignored. */
async function requestAppleAuthorizationCode({ backend, socialSignIn }: AppServices) {
  const linkedProviders = await backend.auth.getLinkedProviders();
  if (!linkedProviders.includes('apple') || !socialSignIn.availableProviders.includes('apple')) {
    return undefined;
  }
  const credential = await socialSignIn.requestCredential('apple').catch(() => null);
  return credential?.provider === 'apple' ? credential.authorizationCode : undefined;
}

export function useRequestDeletion() {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const appleAuthorizationCode = await requestAppleAuthorizationCode(services);
      await services.backend.call('requestDeletion', { appleAuthorizationCode });
      await services.backend.auth.signOut();
    },
    onSuccess: () =>
      showToast(t('profile.deletion.requested', { dayCount: DELETION_DEADLINE_DAY_COUNT })),
  });
}
