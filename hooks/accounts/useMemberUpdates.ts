import { useMutation } from '@tanstack/react-query';

import type { DetailsForm } from '@/domain/accounts/forms';
import { normalizeName } from '@/domain/accounts/name';
import type { Member, MemberSettings } from '@/domain/accounts/types';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useServices } from '@/hooks/common/useRuntime';
import { showToast } from '@/state/toastStore';

/** The member's listener shows the change at once, and reverts it if the server refuses. */
export function useUpdateSettings(member: Member): (changes: Partial<MemberSettings>) => void {
  const { backend } = useServices();
  const getFailureText = useFailureText();
  return useMutation({
    mutationFn: (changes: Partial<MemberSettings>) =>
      backend.database.updateDocument(`users/${member.id}`, changes),
    onError: (error) => showToast(getFailureText(error)),
  }).mutate;
}

export function useSaveDetails(member: Member) {
  const { backend } = useServices();
  return useMutation({
    async mutationFn({ name, birthday, dietaryPrefs }: DetailsForm) {
      if (birthday && birthday !== member.birthday) await backend.call('setBirthday', { birthday });
      await backend.database.updateDocument(`users/${member.id}`, {
        name: normalizeName(name),
        dietaryPrefs,
      });
    },
  });
}
