import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';
import type { QueueEntry } from '@/domain/staff/queue';

import { OrderHeading } from './OrderHeading';
import { OrderLineList } from './OrderLineList';

interface HandoverRowProps {
  entry: QueueEntry;
  onHandOver(entry: QueueEntry): void;
}

export const HandoverRow = memo(function HandoverRow({ entry, onHandOver }: HandoverRowProps) {
  const { t } = useTranslation();
  const action = t('staff.card.actions.ready');
  const trailing =
    entry.status === 'ready' ? (
      <Button
        isCompact
        label={action}
        aria-label={t('staff.card.actionLabel', { action, pickupNumber: entry.pickupNumber })}
        onPress={() => onHandOver(entry)}
      />
    ) : (
      <Badge tone="warning" label={t('failures.notReady')} />
    );

  return (
    <Card style={styles.card}>
      <OrderHeading order={entry} trailing={trailing} />
      <OrderLineList lines={entry.lines} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm, marginBottom: spacing.md } });
