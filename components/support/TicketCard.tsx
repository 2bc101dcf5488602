import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import type { StatusTone } from '@/components/common/statusTones';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { getTicketProgress, type TicketProgress } from '@/domain/support/progress';
import type { SupportTicket } from '@/domain/support/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';

import { RatingStars } from './RatingStars';
import { TOPIC_ICONS } from './topicIcons';

const PROGRESS_TONES: Record<TicketProgress, StatusTone> = {
  waiting: 'warning',
  replied: 'success',
  received: 'neutral',
  closed: 'neutral',
};

export const TicketCard = memo(function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const progress = getTicketProgress(ticket);
  const title = t(`support.ticketTitles.${ticket.topic}`);
  const status = t(`support.statuses.${progress}`);
  const preview = ticket.messages.at(-1)?.text;

  return (
    <Card
      padding={14}
      aria-label={[title, status, preview].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SupportThread', { ticketId: ticket.id })}
      style={styles.card}
    >
      <IconTile icon={TOPIC_ICONS[ticket.topic]} />
      <View style={styles.text}>
        <View style={styles.row}>
          <Text variant="cardTitle">{title}</Text>
          {ticket.updatedAt && (
            <Text variant="caption">{formatDate(ticket.updatedAt, 'dayMonth')}</Text>
          )}
        </View>
        {preview ? (
          <Text variant="secondary" numberOfLines={2}>
            {preview}
          </Text>
        ) : null}
        <View style={[styles.row, styles.statusRow]}>
          <Badge label={status} tone={PROGRESS_TONES[progress]} />
          {ticket.rating ? <RatingStars rating={ticket.rating} size={16} /> : null}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  statusRow: { marginTop: spacing.xs },
});
