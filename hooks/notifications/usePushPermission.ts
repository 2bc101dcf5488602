import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { usePermission } from '@/hooks/common/usePermission';

/** The push permission. A request is remembered, so that the app never prompts unasked again. */
export function usePushPermission() {
  const { state, request, openSettings } = usePermission('push');
  const updatePreferences = usePreferencesStore(({ update }) => update);

  function requestPermission(): void {
    updatePreferences({ hasAskedForPush: true });
    request();
  }

  return { status: state, requestPermission, openSettings };
}
