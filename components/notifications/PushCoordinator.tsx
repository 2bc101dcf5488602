import { useIncomingPushes } from '@/hooks/notifications/useIncomingPushes';
import { usePushLanguage } from '@/hooks/notifications/usePushLanguage';
import { usePushPrompt } from '@/hooks/notifications/usePushPrompt';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';

/** Mount it once, inside a navigation container that is ready. */
export function PushCoordinator() {
  usePushLanguage();
  usePushPrompt();
  usePushRegistration();
  useIncomingPushes();
  return null;
}
