import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { radius } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

const STEPS = ['paid', 'preparing', 'ready', 'collected'] as const;
const NODE_SIZE = 26;
const HALO_SIZE = 36;
/** Four labels share the width, so each has a quarter of it at any text size. */
const LABEL_LIMITS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const currentIndex = STEPS.findIndex((step) => step === order.status);
  const isMade = currentIndex >= STEPS.indexOf('ready');
  const reachedFill = { backgroundColor: isMade ? colors.ready : colors.primary };
  const haloFill = { backgroundColor: isMade ? colors.successTint : colors.tintStrong };

  return (
    <View style={styles.timeline}>
      <View style={styles.track}>
        <View style={[reachedFill, { flex: currentIndex }]} />
        <View style={{ flex: STEPS.length - 1 - currentIndex }} />
      </View>
      {STEPS.map((step, index) => {
        const reachedAt = order.statusTimes[step];
        const label = t(`orders.statuses.${step}`);
        return (
          <View
            key={step}
            accessible
            aria-label={
              reachedAt
                ? `${label}, ${formatDate(reachedAt, 'time')}`
                : t('orders.stepNotReached', { step: label })
            }
            style={styles.step}
          >
            <View style={[styles.halo, index === currentIndex && haloFill]}>
              <View style={[styles.node, reachedAt && reachedFill]}>
                {reachedAt && <Icon name="checkmark" size={15} tone="onPrimary" />}
              </View>
            </View>
            <Text variant="badge" tone={reachedAt ? 'text' : 'secondaryText'} {...LABEL_LIMITS}>
              {label}
            </Text>
            {reachedAt && (
              <Text variant="caption" {...LABEL_LIMITS}>
                {formatDate(reachedAt, 'clock')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const CENTERED_CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { flexDirection: 'row' },
  // Runs from the centre of the first step to the centre of the last.
  track: {
    position: 'absolute',
    top: HALO_SIZE / 2 - 1.5,
    left: '12.5%',
    right: '12.5%',
    height: 3,
    flexDirection: 'row',
    backgroundColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center' },
  halo: { ...CENTERED_CIRCLE, width: HALO_SIZE, height: HALO_SIZE, marginBottom: 2 },
  node: { ...CENTERED_CIRCLE, width: NODE_SIZE, height: NODE_SIZE, backgroundColor: colors.border },
}));
