import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { GuestState } from '@/components/common/GuestState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { PagedCardList } from '@/components/common/PagedCardList';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SupportActions } from '@/components/support/SupportActions';
import { TicketCard } from '@/components/support/TicketCard';
import { spacing } from '@/constants/theme';
import { useMemberId } from '@/hooks/common/useSession';
import { useSupportTickets } from '@/hooks/support/useSupportTickets';

export function SupportScreen() {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;

  return (
    <Screen title={t('support.title')} body={isGuest ? 'scroll' : 'fixed'}>
      {isGuest ? (
        <GuestState
          illustration="twoCups"
          title={t('support.guestTitle')}
          message={t('support.guestBody')}
        />
      ) : (
        <TicketList />
      )}
    </Screen>
  );
}

function TicketList() {
  const { t } = useTranslation();
  const { query, loadMore, isLoadingMore } = useSupportTickets();

  return (
    <PagedCardList
      label={t('support.conversations')}
      data={query.data}

      renderItem={({ item }) => <TicketCard ticket={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SupportActions />
          {query.data?.length ? <SectionHeader title={t('support.conversations')} /> : null}
        </View>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {() => (
            <EmptyState
              illustration="twoCups"
              title={t('support.emptyTitle')}
              message={t('support.emptyBody')}
            />
          )}
        </QueryContent>
      }
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
