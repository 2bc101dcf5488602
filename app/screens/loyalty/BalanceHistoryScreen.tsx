import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListContent } from '@/components/common/ListContent';
import { PagedCardList } from '@/components/common/PagedCardList';
import { Screen } from '@/components/common/Screen';
import { ScrollArea } from '@/components/common/ScrollArea';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { GiftCardFace } from '@/components/giftCards/GiftCardFace';
import { LedgerEntryRow } from '@/components/loyalty/LedgerEntryRow';
import { PointsHero } from '@/components/loyalty/RewardsHero';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { LedgerAccount, LedgerEntry } from '@/domain/loyalty/types';
import { useMember } from '@/hooks/common/useSession';
import { useLedgerEntries } from '@/hooks/loyalty/useLedgerEntries';

const ACCOUNTS: LedgerAccount[] = ['points', 'giftBalanceSen'];

export function BalanceHistoryScreen({ navigation, route }: ScreenProps<'BalanceHistory'>) {
  const { t } = useTranslation();
  const [account, setAccount] = useState(route.params?.account ?? 'points');
  const { query, loadMore, isLoadingMore } = useLedgerEntries(account);
  const isPoints = account === 'points';

  function renderEntries(entries: LedgerEntry[]) {
    return entries.length > 0 ? (
      <PagedCardList
        key={account}
        label={t('loyalty.history.title')}
        data={entries}
        renderItem={({ item }) => <LedgerEntryRow entry={item} />}
        ListHeaderComponent={<CurrentBalance account={account} />}
        onEndReached={loadMore}
        isLoadingMore={isLoadingMore}
      />
    ) : (
      <ScrollArea>
        <EmptyState
          illustration={isPoints ? 'emptyCup' : 'giftBox'}
          title={t(`loyalty.history.empty.${account}.title`)}
          message={t(`loyalty.history.empty.${account}.message`)}
          actionLabel={t(`loyalty.history.empty.${account}.action`)}
          onActionPress={() =>
            isPoints ? navigation.popTo('Tabs', { screen: 'Menu' }) : navigation.popTo('GiftCards')
          }
        />
      </ScrollArea>
    );
  }

  return (
    <Screen title={t('loyalty.history.title')} body="fixed">
      <View style={styles.section}>
        <SegmentedControl
          segments={ACCOUNTS.map((value) => ({
            value,
            label: t(`loyalty.history.accounts.${value}`),
          }))}
          value={account}
          onChange={setAccount}
        />
      </View>
      <ListContent query={query}>{renderEntries}</ListContent>
    </Screen>
  );
}

function CurrentBalance({ account }: { account: LedgerAccount }) {
  const { t } = useTranslation();
  const balance = useMember()?.[account] ?? 0;

  return (
    <View style={styles.balance}>
      {account === 'points' ? (
        <PointsHero points={balance} />
      ) : (
        <GiftCardFace
          caption={t('giftCards.face.balance')}
          amountText={formatSen(balance)}
          isCompact
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  balance: { paddingBottom: spacing.lg },
});
