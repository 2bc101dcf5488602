import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { formatSenCompact } from '@/domain/common/money';
import type { GiftCard } from '@/domain/giftCards/types';
import { useGiftCardParty } from '@/hooks/giftCards/useGiftCardParty';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { GiftCardStatusBadge } from './GiftCardStatusBadge';

export const GiftCardRow = memo(function GiftCardRow({ card }: { card: GiftCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gradients } = useAppTheme();
  const party = useGiftCardParty(card);

  return (
    <Card
      padding={spacing.md}
      onPress={() => navigation.navigate('GiftCardDetail', { giftCardId: card.id })}
      style={styles.row}
    >
      <LinearGradient
        colors={gradients.gift}
        start={{ x: 0, y: 1 }}
        end={{ x: 1.4, y: 0 }}
        style={styles.face}
      >
        <Icon name="leaf" size={13} tone="onPrimary" />
        <Text variant="cardTitle" weight="extraBold" tone="onPrimary">
          {formatSenCompact(card.amountSen)}
        </Text>
      </LinearGradient>
      <View style={styles.text}>
        <Text variant="label" weight="bold">
          {party}
        </Text>
        {card.createdAt && (
          <Text variant="caption">{t('giftCards.card.createdOn', { date: card.createdAt })}</Text>
        )}
        <GiftCardStatusBadge status={card.status} />
      </View>
      <Icon name="chevron-forward" size={18} tone="secondaryText" />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  face: {
    minWidth: 84,
    minHeight: 60,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.input,
  },
  text: { flex: 1, gap: 3 },
});
