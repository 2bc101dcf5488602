import { useEffect, useEffectEvent } from 'react';

import { parseNotificationTarget } from '@/domain/notifications/target';
import { useServices } from '@/hooks/common/useRuntime';
import { useSession } from '@/hooks/common/useSession';
import type { ReceivedPush } from '@/services/push/types';
import { showToast } from '@/state/toastStore';

import { useMarkAsRead } from './useNotifications';
import { useNotificationTarget } from './useNotificationTarget';

/** Shows a push that arrives in the foreground, and opens the screen of a tapped one. */
export function useIncomingPushes(): void {
  const { push } = useServices();
  const { userId, member } = useSession();
  const { isTargetOpen, openTarget } = useNotificationTarget();
  const markAsRead = useMarkAsRead();
  const isSessionLoading = userId !== undefined && member === undefined;

  function markPushAsRead({ notificationId }: ReceivedPush['data']) {
    if (typeof notificationId === 'string') markAsRead(notificationId);
  }

  const handleMessage = useEffectEvent(({ title, body, data }: ReceivedPush) => {
    if (!member) return;
    if (isTargetOpen(parseNotificationTarget(data))) markPushAsRead(data);
    else showToast(`${title}\n${body}`);
  });

  const handleTap = useEffectEvent(({ data }: ReceivedPush) => {
    // A guest has none of the member's routes. The list offers sign-in.
    openTarget(member ? parseNotificationTarget(data) : { target: 'notifications' });
    if (member) markPushAsRead(data);
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(
    () => (isSessionLoading ? undefined : push.onOpen((message) => handleTap(message))),
    [isSessionLoading, push],
  );
}
