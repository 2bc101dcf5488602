import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { isTransitionAllowed } from '@/domain/orders/transitions';
import { isSameQueueEntry, type QueueEntry } from '@/domain/staff/queue';

import { OrderAgeBadge, OrderAgeStripe } from './OrderAge';
import { OrderHeading } from './OrderHeading';
import { OrderLineList } from './OrderLineList';

export interface QueueCardActions {
  onAdvance(entry: QueueEntry): void;
  onHandOver(entry: QueueEntry): void;
  onCancel(entry: QueueEntry): void;
}

interface QueueCardProps {
  entry: QueueEntry;
  actions: QueueCardActions;
}

function isSameCard(previous: QueueCardProps, next: QueueCardProps): boolean {
  return previous.actions === next.actions && isSameQueueEntry(previous.entry, next.entry);
}

export const QueueCard = memo(function QueueCard({ entry, actions }: QueueCardProps) {
  const { t } = useTranslation();
  const { status, pickupNumber, pickupAt, isDue } = entry;
  const isReady = status === 'ready';
  const action = t(isDue ? `staff.card.actions.${status}` : 'staff.card.startEarly');

  return (
    <Card style={styles.card}>
      <OrderAgeStripe entry={entry} />
      <OrderHeading order={entry} trailing={<OrderAgeBadge entry={entry} />} />
      {pickupAt && (
        <Badge tone="inverse" icon="time" label={t('staff.card.pickupAt', { pickupAt })} />
      )}
      <OrderLineList lines={entry.lines} />
      <View style={styles.actions}>
        <Button
          isCompact
          label={action}
          aria-label={t('staff.card.actionLabel', { action, pickupNumber })}
          variant={isDue && !isReady ? 'primary' : 'secondary'}
          onPress={() => (isReady ? actions.onHandOver(entry) : actions.onAdvance(entry))}
          style={styles.mainAction}
        />
        {isTransitionAllowed(status, 'cancelled', 'staff') && (
          <IconButton
            icon="close"
            variant="muted"
            label={t('staff.card.cancel', { pickupNumber })}
            onPress={() => actions.onCancel(entry)}
          />
        )}
      </View>
    </Card>
  );
}, isSameCard);

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingLeft: spacing.xl,
    paddingTop: spacing.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  mainAction: { flex: 1 },
});
