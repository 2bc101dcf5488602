import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHeader } from '@/components/common/BrandHeader';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import { useStoreById } from '@/hooks/common/useCatalog';
import { useStaffStoreId } from '@/hooks/common/useSession';
import type { QueueConnection } from '@/hooks/staff/useQueue';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { ConnectionWarning } from './ConnectionWarning';
import { PausedBar } from './PausedBar';

/** The header does not scroll, so its text scales less than the orders below it. */
const MAX_FONT_SCALE = 1.4;

interface QueueHeaderProps {
  connection: QueueConnection;
  now: Date;
  onPausePress(): void;
  onReconnectPress(): void;
}

export function QueueHeader({
  connection,
  now,
  children,
  ...props
}: PropsWithChildren<QueueHeaderProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const store = useStoreById(useStaffStoreId());
  const blockedReason = store && getOpeningStatus(store, now).blockedReason;
  const status = connection === 'live' ? (blockedReason ?? 'takingOrders') : connection;
  const pausedUntil = status === 'storePaused' ? store?.pausedUntil : undefined;

  return (
    <BrandHeader gradient="staff">
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isNarrow ? 'cardTitle' : 'section'}
            tone="onInverse"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {store?.name ?? t('staff.openQueue')}
          </Text>
          <View style={styles.status}>
            <View style={[styles.dot, status === 'takingOrders' && styles.liveDot]} />
            <Text
              variant={isNarrow ? 'caption' : 'secondary'}
              tone="onInverse"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.titles}
            >
              {t(`staff.queue.status.${status}`)}
            </Text>
          </View>
        </View>
        <IconButton
          icon="pause"
          variant="overlay"
          label={t('staff.pause.title')}
          onPress={props.onPausePress}
        />
        <IconButton
          icon="list"
          variant="overlay"
          label={t('staff.soldOut.title')}
          onPress={() => navigation.navigate('StaffSoldOut')}
        />
        <IconButton
          icon="person-outline"
          variant="overlay"
          label={t('staff.queue.profile')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })}
        />
      </View>
      {connection === 'disconnected' && <ConnectionWarning onRetry={props.onReconnectPress} />}
      {pausedUntil && <PausedBar pausedUntil={pausedUntil} />}
      {children}
    </BrandHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.star,
  },
  liveDot: { backgroundColor: colors.live },
}));
