import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { describeNextOpening, describeTodaysHours } from '@/hooks/stores/hoursText';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { useIsLargeText } from '@/hooks/theme/useIsLargeText';

const STATE_TONES = { open: 'success', closesSoon: 'warning', closed: 'error' } as const;

interface StoreCardProps {
  store: Store;
  distanceKm?: number;
  now: Date;
  isHighlighted: boolean;
  onHighlight(store: Store): void;
  onOrder(store: Store): void;
}

export const StoreCard = memo(function StoreCard({
  store,
  distanceKm,
  now,
  isHighlighted,
  onHighlight,
  onOrder,
}: StoreCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const { state, blockedReason, opensAt } = getOpeningStatus(store, now);

  return (
    <View
      testID="store-card"
      style={[styles.card, { borderColor: isHighlighted ? colors.primary : colors.border }]}
    >
      <ScalePressable
        aria-selected={isHighlighted}
        accessibilityHint={t('stores.showOnMap', { name: store.name })}
        onPress={() => onHighlight(store)}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.name}>
            {store.name}
          </Text>
          {distanceKm !== undefined && (
            <Text variant="label" weight="bold">
              {t('stores.distance', { distanceKm: distanceKm.toFixed(1) })}
            </Text>
          )}
        </View>
        <Text variant="secondary">{store.address}</Text>
      </ScalePressable>
      <View style={isLargeText ? styles.stackedFooter : styles.footer}>
        <View style={[styles.hours, !isLargeText && styles.hoursInRow]}>
          <View style={styles.statusRow}>
            <Badge label={t(`stores.states.${state}`)} tone={STATE_TONES[state]} />
            <Text variant="secondary">{describeTodaysHours(t, store, now)}</Text>
          </View>
          {opensAt && <Text variant="secondary">{describeNextOpening(t, opensAt, now)}</Text>}
          {blockedReason === 'storePaused' && (
            <Text variant="secondary" tone="warning">
              {t('stores.pausedUntil', { pausedUntil: store.pausedUntil })}
            </Text>
          )}
        </View>
        <Button
          isCompact
          variant={isHighlighted ? 'primary' : 'secondary'}
          label={t('stores.orderHere')}
          aria-label={t('stores.orderAt', { name: store.name })}
          onPress={() => onOrder(store)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  summary: { minHeight: 44, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stackedFooter: { gap: spacing.md },
  hours: { gap: spacing.xs },
  hoursInRow: { flexGrow: 1, flexBasis: 130 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
