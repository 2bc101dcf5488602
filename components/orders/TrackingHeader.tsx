import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHeader } from '@/components/common/BrandHeader';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import type { IllustrationName } from '@/constants/illustrations';
import { radius, spacing, type GradientName } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';
import type { OrderPhase, StatusText } from '@/hooks/orders/useStatusText';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

export const TRACKING_CARD_OVERLAP = 32;

/** Without an illustration, the header shows the order's first drink. */
export const PHASE_APPEARANCE: Record<
  OrderPhase,
  { gradient: GradientName; illustration?: IllustrationName }
> = {
  pendingPayment: { gradient: 'staff' },
  scheduled: { gradient: 'brand' },
  paid: { gradient: 'brand', illustration: 'fruitGroup' },
  preparing: { gradient: 'brand' },
  ready: { gradient: 'ready' },
  collected: { gradient: 'gift', illustration: 'twoCups' },
  failed: { gradient: 'staff', illustration: 'spilledCup' },
  cancelled: { gradient: 'staff', illustration: 'emptyCup' },
};

export function TrackingHeader({ order, statusText }: { order: Order; statusText: StatusText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const imageSize = useIsNarrow() ? 84 : 128;
  const { phase, headline, detail, queuePosition } = statusText;
  const { gradient, illustration } = PHASE_APPEARANCE[phase];

  return (
    <BrandHeader gradient={gradient} overlap={TRACKING_CARD_OVERLAP - spacing.lg}>
      <View style={styles.toolbar}>
        <IconButton
          icon="close"
          variant="plain"
          tone="onPrimary"
          style={styles.closeButton}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Button
          variant="overlay"
          isCompact
          icon="chatbubble-outline"
          label={t('orders.help')}
          onPress={() => navigation.navigate('NewSupportTicket', { orderId: order.id })}
        />
      </View>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text role="heading" variant="title" tone="onPrimary" maxFontSizeMultiplier={1.5}>
            {headline}
          </Text>
          <Text tone="onPrimary">{phase === 'ready' ? t('orders.details.ready') : detail}</Text>
          {queuePosition ? (
            <View style={styles.queuePosition}>
              <Icon name="people" size={14} tone="onPrimary" />
              <Text variant="badge" tone="onPrimary" style={styles.queueText}>
                {queuePosition}
              </Text>
            </View>
          ) : null}
        </View>
        {illustration ? (
          <Illustration name={illustration} size={imageSize} />
        ) : (
          <DrinkImage imageUrl={order.lines[0]?.imageUrl} size={imageSize} hasTile={false} />
        )}
      </View>
    </BrandHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  closeButton: { backgroundColor: colors.overlayDark },
  summary: { flexDirection: 'row', alignItems: 'flex-end', marginTop: -spacing.md },
  text: {
    flex: 1,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
  },
  queuePosition: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.input,
    backgroundColor: colors.overlayDark,
  },
  queueText: { flexShrink: 1 },
}));
