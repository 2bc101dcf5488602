import { OfflineBannerLayout } from '@/components/common/OfflineBannerLayout';
import { ToastHost } from '@/components/common/ToastHost';
import { useConnectionSync } from '@/hooks/common/useConnectionSync';
import { useSessionSync } from '@/hooks/common/useSessionSync';

import { AppNavigation } from './navigation/AppNavigation';

/** A component of its own, so that the updates it receives do not re-render the navigator. */
function BackgroundSync() {
  useSessionSync();
  useConnectionSync();
  return null;
}

export function AppContent() {
  return (
    <>
      <OfflineBannerLayout>
        <AppNavigation />
      </OfflineBannerLayout>
      <ToastHost />
      <BackgroundSync />
    </>
  );
}
