import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SupportActions } from '@/components/support/SupportActions';
import { TicketCard } from '@/components/support/TicketCard';
import { spacing } from '@/constants/theme';
import { useMemberId } from '@/hooks/common/useSession';
import { useSupportTickets } from '@/hooks/support/useSupportTickets';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const isGuest = useMemberId() === undefined;

  return (
    <Screen title={t('support.title')} body={isGuest ? 'scroll' : 'fixed'}>
      {isGuest ? (
        <EmptyState
          illustration="twoCups"
          title={t('support.guestTitle')}
          message={t('support.guestBody')}
          actionLabel={t('common.signIn')}
          onActionPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <TicketList />
      )}
    </Screen>
  );
}

function TicketList() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { query, loadMore, isLoadingMore } = useSupportTickets();

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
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
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
      onEndReached={loadMore}
      // A ticket that moves to the top must scroll into view, not stay above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.list, paddingBottom: bottomInset + spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
