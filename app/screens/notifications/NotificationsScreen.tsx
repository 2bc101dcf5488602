import { useTranslation } from 'react-i18next';

import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { GuestState } from '@/components/common/GuestState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { PagedCardList } from '@/components/common/PagedCardList';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { useMemberId } from '@/hooks/common/useSession';
import { useMarkAllAsReadOnBlur, useNotifications } from '@/hooks/notifications/useNotifications';
import { useNotificationTarget } from '@/hooks/notifications/useNotificationTarget';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;
  const { query, loadMore, isLoadingMore } = useNotifications();
  const { openTarget } = useNotificationTarget();
  useMarkAllAsReadOnBlur();

  if (query.data?.length) {
    return (
      <Screen title={t('notifications.title')} body="fixed">
        <PagedCardList
          label={t('notifications.title')}
          data={query.data}

          renderItem={({ item }) => <NotificationRow notification={item} onOpen={openTarget} />}
          ListHeaderComponent={PushPermissionNotice}
          onEndReached={loadMore}
          isLoadingMore={isLoadingMore}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      {isGuest ? (
        <GuestState
          illustration="giftBox"
          title={t('notifications.guestTitle')}
          message={t('notifications.guestBody')}
        />
      ) : (
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {() => (
            <BrowseMenuState
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyBody')}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
