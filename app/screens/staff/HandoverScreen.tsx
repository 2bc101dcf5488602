import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListContent } from '@/components/common/ListContent';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { HandoverDialog } from '@/components/staff/HandoverDialog';
import { HandoverRow } from '@/components/staff/HandoverRow';
import { SearchResultList } from '@/components/staff/SearchResultList';
import { spacing } from '@/constants/theme';
import { buildQueueColumns, searchQueue, type QueueEntry } from '@/domain/staff/queue';
import { useNow } from '@/hooks/common/useNow';
import { useQueueOrders } from '@/hooks/staff/useQueueOrders';

export function HandoverScreen({ navigation }: ScreenProps<'StaffHandover'>) {
  const { t } = useTranslation();
  const ordersQuery = useQueueOrders();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [selectedEntry, setSelectedEntry] = useState<QueueEntry>();

  function returnToQueue() {
    setSelectedEntry(undefined);
    navigation.popTo('StaffQueue');
  }

  const emptyState = searchText.trim() ? (
    <EmptyState
      title={t('staff.handover.noMatchTitle')}
      message={t('staff.handover.noMatchMessage')}
      actionLabel={t('staff.handover.showReady')}
      onActionPress={() => setSearchText('')}
    />
  ) : (
    <EmptyState
      illustration="twoCups"
      title={t('staff.handover.noneTitle')}
      message={t('staff.handover.noneMessage')}
      actionLabel={t('staff.handover.backToQueue')}
      onActionPress={returnToQueue}
    />
  );

  return (
    <Screen title={t('staff.handover.title')} body="fixed">
      <View style={styles.section}>
        <Text tone="secondaryText">{t('staff.handover.hint')}</Text>
        <SearchField
          hasBorder
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('staff.handover.search')}
        />
      </View>
      <ListContent query={ordersQuery}>
        {(orders) => (
          <SearchResultList
            rows={searchQueue(buildQueueColumns(orders, now), searchText)}
            renderRow={(entry) => <HandoverRow entry={entry} onHandOver={setSelectedEntry} />}
            emptyState={emptyState}
          />
        )}
      </ListContent>
      {selectedEntry && (
        <HandoverDialog
          entry={selectedEntry}
          onCancel={() => setSelectedEntry(undefined)}
          onHandedOver={returnToQueue}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
