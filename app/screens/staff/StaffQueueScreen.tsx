import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListContent } from '@/components/common/ListContent';
import { Screen } from '@/components/common/Screen';
import { CancelOrderSheet } from '@/components/staff/CancelOrderSheet';
import { ColumnTabs } from '@/components/staff/ColumnTabs';
import { HandoverDialog } from '@/components/staff/HandoverDialog';
import { PauseSheet } from '@/components/staff/PauseSheet';
import type { QueueCardActions } from '@/components/staff/QueueCard';
import { QueueColumn } from '@/components/staff/QueueColumn';
import { QueueHeader } from '@/components/staff/QueueHeader';
import { QueuePager, type QueuePagerHandle } from '@/components/staff/QueuePager';
import { QueueSkeleton } from '@/components/staff/QueueSkeleton';
import { radius, spacing } from '@/constants/theme';
import type { QueueStatus } from '@/domain/orders/types';
import type { QueueEntry } from '@/domain/staff/queue';
import { useQueue } from '@/hooks/staff/useQueue';

type QueueModal = { name: 'pause' } | { name: 'cancel' | 'handover'; entry: QueueEntry };

export function StaffQueueScreen({ navigation }: ScreenProps<'StaffQueue'>) {
  const { t } = useTranslation();
  const { query, columns, connection, now, advanceOrder, reconnect } = useQueue();
  const pager = useRef<QueuePagerHandle>(null);
  const [shownStatus, setShownStatus] = useState<QueueStatus>('paid');
  const [modal, setModal] = useState<QueueModal>();
  const closeModal = () => setModal(undefined);

  const cardActions = useMemo<QueueCardActions>(
    () => ({
      onAdvance: advanceOrder,
      onHandOver: (entry) => setModal({ name: 'handover', entry }),
      onCancel: (entry) => setModal({ name: 'cancel', entry }),
    }),
    [advanceOrder],
  );

  function showColumn(status: QueueStatus) {
    if (!pager.current) return;
    pager.current.showColumn(status);
    setShownStatus(status);
  }

  return (
    <Screen
      body="fixed"
      statusBarStyle="light"
      header={
        <QueueHeader
          connection={connection}
          now={now}
          onPausePress={() => setModal({ name: 'pause' })}
          onReconnectPress={reconnect}
        >
          <ColumnTabs
            columns={query.data && columns}
            selectedStatus={shownStatus}
            onSelect={showColumn}
          />
        </QueueHeader>
      }
      footer={
        <View style={styles.footer}>
          <Button
            variant="contrast"
            icon="scan"
            label={t('staff.queue.scanPickup')}
            onPress={() => navigation.navigate('StaffScanner')}
            style={styles.scanButton}
          />
          <IconButton
            variant="muted"
            icon="keypad"
            label={t('staff.handover.title')}
            onPress={() => navigation.navigate('StaffHandover')}
            style={styles.handoverButton}
          />
        </View>
      }
    >
      <ListContent query={query} skeleton={<QueueSkeleton />}>
        {() => (
          <QueuePager
            ref={pager}
            onColumnShown={setShownStatus}
            renderColumn={(status) => (
              <QueueColumn status={status} entries={columns[status]} actions={cardActions} />
            )}
          />
        )}
      </ListContent>
      {modal?.name === 'pause' && <PauseSheet onClose={closeModal} />}
      {modal?.name === 'cancel' && <CancelOrderSheet entry={modal.entry} onClose={closeModal} />}
      {modal?.name === 'handover' && (
        <HandoverDialog entry={modal.entry} onCancel={closeModal} onHandedOver={closeModal} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
  scanButton: { flex: 1 },
  handoverButton: { width: 54, height: 'auto', borderRadius: radius.card },
});
