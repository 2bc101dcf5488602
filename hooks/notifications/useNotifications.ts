import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { MemberNotification } from '@/domain/notifications/types';
import { useLiveQuery, usePagedLiveQuery } from '@/hooks/common/useLiveData';
import { useServices } from '@/hooks/common/useRuntime';
import { useMemberId } from '@/hooks/common/useSession';

const MAX_MARKED_COUNT = 300;

function useUnreadNotifications(limit: number): MemberNotification[] {
  const memberId = useMemberId();
  const { data = [] } = useLiveQuery<MemberNotification>(
    memberId
      ? {
          path: 'notifications',
          where: [
            ['userId', '==', memberId],
            ['isRead', '==', false],
          ],
          limit,
        }
      : undefined,
  );
  return data;
}

/** The member's notifications, newest first. */
export function useNotifications() {
  const memberId = useMemberId();
  return usePagedLiveQuery<MemberNotification>(
    memberId
      ? {
          path: 'notifications',
          where: [['userId', '==', memberId]],
          orderBy: ['createdAt', 'desc'],
        }
      : undefined,
  );
}

/** Reads one document, however many are unread. */
export function useHasUnreadNotification(): boolean {
  return useUnreadNotifications(1).length > 0;
}

/** A failure is not shown: the notification stays unread. */
export function useMarkAsRead(): (notificationId: string) => void {
  const { database } = useServices().backend;
  const { mutate } = useMutation({
    mutationFn: (id: string) => database.updateDocument(`notifications/${id}`, { isRead: true }),
  });
  return mutate;
}

/** Marks everything as read on leaving the screen, so that new rows stay marked while it is open. */
export function useMarkAllAsReadOnBlur(): void {
  const isFocused = useIsFocused();
  const unreadNotifications = useUnreadNotifications(MAX_MARKED_COUNT);
  const markAsRead = useMarkAsRead();
  const markAllAsRead = useEffectEvent(() =>
    unreadNotifications.forEach(({ id }) => markAsRead(id)),
  );

  useEffect(() => (isFocused ? () => markAllAsRead() : undefined), [isFocused]);
}
