// These read the clock themselves, so that a tick does not re-render the card around them.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import type { StatusTone } from '@/components/common/statusTones';
import { radius, type ColorName } from '@/constants/theme';
import { getOrderAge, type OrderAge } from '@/domain/staff/orderAge';
import type { QueueEntry } from '@/domain/staff/queue';
import { useNow } from '@/hooks/common/useNow';
import { QUEUE_TICK_MS } from '@/hooks/staff/useQueueOrders';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

const AGE_COLORS: Record<OrderAge['level'], { badge: StatusTone; stripe: ColorName }> = {
  scheduled: { badge: 'neutral', stripe: 'inputBorder' },
  onTime: { badge: 'success', stripe: 'success' },
  nearLimit: { badge: 'warning', stripe: 'star' },
  late: { badge: 'error', stripe: 'error' },
};

export function OrderAgeBadge({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { level, minutes } = getOrderAge(entry, useNow(QUEUE_TICK_MS));

  function getLabel(): string {
    const hours = Math.floor(minutes / 60);
    const duration = t(hours > 0 ? 'staff.card.hoursAndMinutes' : 'staff.card.minutes', {
      hours,
      minutes: minutes % 60,
    });
    if (level === 'scheduled') return t('staff.card.dueIn', { duration });
    if (minutes > 0) return duration;
    return t(entry.status === 'ready' ? 'staff.card.justNow' : 'staff.card.new');
  }

  return (
    <Badge
      label={getLabel()}
      tone={AGE_COLORS[level].badge}
      icon={level === 'late' ? 'alert-circle' : undefined}
    />
  );
}

/** Draws the left edge of the card that contains it. */
export function OrderAgeStripe({ entry }: { entry: QueueEntry }) {
  const { colors } = useAppTheme();
  const { level } = getOrderAge(entry, useNow(QUEUE_TICK_MS));
  const backgroundColor = colors[AGE_COLORS[level].stripe];
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={[styles.stripe, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  stripe: { flex: 1, width: 5 },
});
