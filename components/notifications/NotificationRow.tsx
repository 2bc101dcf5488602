import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { StatusTone } from '@/components/common/statusTones';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { getNotificationTarget, type NotificationTarget } from '@/domain/notifications/target';
import type { MemberNotification, NotificationEvent } from '@/domain/notifications/types';
import { useTimestampText } from '@/hooks/common/useTimestampText';
import { getNotificationText } from '@/locales/notificationText';

const ICONS: Record<NotificationEvent['kind'], { icon: IconName; tone: StatusTone }> = {
  orderPreparing: { icon: 'timer', tone: 'brand' },
  orderReady: { icon: 'bag-check', tone: 'success' },
  orderCollected: { icon: 'star', tone: 'warning' },
  orderCancelled: { icon: 'close-circle', tone: 'error' },
  orderFailed: { icon: 'alert-circle', tone: 'error' },
  latePaymentRefunded: { icon: 'arrow-undo', tone: 'warning' },
  refundCompleted: { icon: 'arrow-undo', tone: 'success' },
  giftReceived: { icon: 'gift', tone: 'brand' },
  giftIssued: { icon: 'gift', tone: 'brand' },
  voucherIssued: { icon: 'ticket', tone: 'success' },
  supportReply: { icon: 'chatbubble-ellipses', tone: 'brand' },
  offer: { icon: 'pricetag', tone: 'brand' },
};

interface NotificationRowProps {
  notification: MemberNotification;
  onOpen: (target: NotificationTarget) => void;
}

export const NotificationRow = memo(function NotificationRow(props: NotificationRowProps) {
  const { event, isRead, createdAt } = props.notification;
  const { t, i18n } = useTranslation();
  const { title, body } = getNotificationText(i18n, event);
  const time = useTimestampText(createdAt);
  const target = getNotificationTarget(event);
  const unreadLabel = isRead ? undefined : t('notifications.unread');

  return (
    <Card
      padding={14}
      aria-label={[unreadLabel, title, body, time].filter(Boolean).join(', ')}
      onPress={target.target === 'notifications' ? undefined : () => props.onOpen(target)}
      style={styles.row}
    >
      <IconTile {...ICONS[event.kind]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          {unreadLabel && <Badge label={unreadLabel} tone="brand" />}
        </View>
        <Text tone={isRead ? 'secondaryText' : 'text'}>{body}</Text>
        <Text variant="caption">{time}</Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
