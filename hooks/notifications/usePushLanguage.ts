import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE } from '@/domain/common/language';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useServices } from '@/hooks/common/useRuntime';
import { useMember } from '@/hooks/common/useSession';

/** Keeps the text of pushes, and their names in the phone's settings, in the app's language. */
export function usePushLanguage(): void {
  const { push, backend } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  const member = useMember();

  const { mutate: saveLanguage } = useMutation({
    mutationFn: (memberId: string) =>
      backend.database.updateDocument(`users/${memberId}`, { language }),
  });
  const saveIfDifferent = useEffectEvent(() => {
    if (member && (member.language ?? DEFAULT_LANGUAGE) !== language) saveLanguage(member.id);
  });
  // Reacting to `member.language` would make two phones in different languages overwrite each other.
  useEffect(() => saveIfDifferent(), [language, member?.id]);

  useEffect(() => {
    void push.setChannelNames(t('notifications.channels', { returnObjects: true }));
  }, [push, t]);
}
