import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { getTicketProgress } from '@/domain/support/progress';
import type { SupportTicket } from '@/domain/support/types';
import { useOrder } from '@/hooks/orders/useOrder';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';

import { MessageBubble } from './MessageBubble';
import { OrderSummaryRow } from './OrderSummaryRow';
import { RatingStars } from './RatingStars';

/** Not virtualised, because a thread holds at most `MAX_THREAD_LENGTH` messages. */
export function MessageThread({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const progress = getTicketProgress(ticket);
  useAnnounceOnChange(progress === 'replied' ? ticket.messages.at(-1)?.text : undefined);

  // Keeps the last message in view when one arrives and when the keyboard opens.
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      {ticket.orderId ? <LinkedOrderCard orderId={ticket.orderId} /> : null}
      {ticket.rating ? (
        <Card style={styles.rating}>
          <RatingStars rating={ticket.rating} size={28} />
          <Text variant="label" tone="secondaryText">
            {t('support.ratingNames', { returnObjects: true })[ticket.rating - 1]}
          </Text>
        </Card>
      ) : null}
      {ticket.messages.map(({ from, text, at }, index) => (
        <MessageBubble key={index} from={from} text={text} at={at} />
      ))}
      {progress !== 'replied' && (
        <Text variant="secondary" align="center" style={styles.hint}>
          {t(`support.threadHints.${progress}`)}
        </Text>
      )}
    </ScrollView>
  );
}

function LinkedOrderCard({ orderId }: { orderId: string }) {
  const navigation = useNavigation();
  const { order } = useOrder(orderId);
  return (
    <Card padding={0}>
      <OrderSummaryRow
        order={order}
        onPress={() => navigation.navigate('OrderReceipt', { orderId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  rating: { alignItems: 'center', gap: spacing.xs },
  hint: { paddingHorizontal: spacing.xxl },
});
