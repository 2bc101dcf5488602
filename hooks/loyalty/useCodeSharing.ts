import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/common/useRuntime';
import { showToast } from '@/state/toastStore';

/** Copies or shares a referral or gift card code, and reports the outcome in a toast. */
export function useCodeSharing() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const onError = () => showToast(t('loyalty.code.failed'));

  const { mutate: shareMessage } = useMutation({
    mutationFn: (message: string) => sharing.shareText(message),
    onError,
  });
  const { mutate: copyCode } = useMutation({
    mutationFn: (code: string) => sharing.copyText(code),
    onSuccess: () => showToast(t('loyalty.code.copied')),
    onError,
  });
  return { shareMessage, copyCode };
}
