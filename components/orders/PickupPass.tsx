import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { Order } from '@/domain/orders/types';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { OrderTimeline } from './OrderTimeline';

const MAX_QR_SIZE = 208;
/** Lets the whole code show below the header on a short phone. */
const QR_HEIGHT_SHARE = 0.3;

/** What the member shows at the counter: the pickup number and the QR code, above the timeline. */
export function PickupPass({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const { pickupNumber } = order;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.number}>
        <Text variant="secondary">{t('orders.pickupNumber')}</Text>
        <Text variant="display" maxFontSizeMultiplier={1.5}>
          {pickupNumber}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('orders.qrCode', { pickupNumber })}
        style={styles.quietZone}
      >
        <QRCode
          value={createQrPayload(order)}
          size={Math.round(Math.min(MAX_QR_SIZE, height * QR_HEIGHT_SHARE))}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Divider isDashed style={styles.divider} />
      <OrderTimeline order={order} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.sm },
  number: { alignItems: 'center', marginBottom: spacing.xs },
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.qrBackground,
  },
  divider: { marginHorizontal: spacing.sm, marginVertical: 10 },
}));
