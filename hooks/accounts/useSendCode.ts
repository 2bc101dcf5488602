import { useMutation } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/common/useLanguage';
import { useServices } from '@/hooks/common/useRuntime';

/** Sends a sign-in code to a number, in the app's language. */
export function useSendCode() {
  const { backend } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (phone: string) => backend.call('requestCode', { phone, language }),
  });
}
