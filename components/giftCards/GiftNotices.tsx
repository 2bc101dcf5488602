import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { usePendingGiftPayments, useUnredeemedGiftCards } from '@/hooks/giftCards/useGiftCards';

const MAX_RECEIVED_NOTICE_COUNT = 2;

interface PendingPaymentNoticesProps {
  memberId: string;
  onResume(paymentId: string): void;
}

export function PendingPaymentNotices({ memberId, onResume }: PendingPaymentNoticesProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: payments = [] } = usePendingGiftPayments(memberId);

  return payments.map(({ id, amountSen }) => (
    <Notice
      key={id}
      tone="warning"
      icon="time"
      title={t('giftCards.purchase.pendingTitle', { amountSen })}
      message={t('giftCards.purchase.pendingMessage')}
      actionLabel={t('giftCards.purchase.continuePayment')}
      onActionPress={isOffline ? undefined : () => onResume(id)}
    />
  ));
}

export function ReceivedGiftNotices({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cards = [] } = useUnredeemedGiftCards(memberId, 'received');

  return cards.slice(0, MAX_RECEIVED_NOTICE_COUNT).map(({ id, senderName, amountSen }) => (
    <Card key={id} padding={spacing.md} style={styles.gift}>
      <Illustration name="giftBox" size={44} />
      <Text variant="cardTitle" style={styles.title}>
        {t('giftCards.waiting.title', {
          name: senderName ?? t('giftCards.card.friend'),
          amountSen,
        })}
      </Text>
      <Button
        label={t('giftCards.waiting.open')}
        isCompact
        onPress={() => navigation.navigate('GiftCardDetail', { giftCardId: id })}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  gift: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
