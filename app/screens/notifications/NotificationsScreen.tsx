import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { spacing } from '@/constants/theme';
import { useMemberId } from '@/hooks/common/useSession';
import { useMarkAllAsReadOnBlur, useNotifications } from '@/hooks/notifications/useNotifications';
import { useNotificationTarget } from '@/hooks/notifications/useNotificationTarget';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;
  const bottomInset = useBottomInset();
  const { query, loadMore, isLoadingMore } = useNotifications();
  const { openTarget } = useNotificationTarget();
  useMarkAllAsReadOnBlur();

  if (query.data?.length) {
    return (
      <Screen title={t('notifications.title')} body="fixed">
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NotificationRow notification={item} onOpen={openTarget} />}
          ListHeaderComponent={PushPermissionNotice}
          ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
          onEndReached={loadMore}
          // A new first row must scroll into view, not stay above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.list, paddingBottom: bottomInset + spacing.md }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      {isGuest ? (
        <EmptyState
          illustration="giftBox"
          title={t('notifications.guestTitle')}
          message={t('notifications.guestBody')}
          actionLabel={t('common.signIn')}
          onActionPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {() => (
            <EmptyState
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyBody')}
              actionLabel={t('common.browseMenu')}
              onActionPress={() => navigation.popTo('Tabs', { screen: 'Menu' })}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
