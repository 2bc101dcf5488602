import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { CodeCard } from '@/components/loyalty/CodeCard';
import { spacing } from '@/constants/theme';
import { formatSenCompact } from '@/domain/common/money';
import { formatGiftCode, isSentAsGift, type GiftCardStage } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { useGiftCardParty } from '@/hooks/giftCards/useGiftCardParty';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';

import { GiftCardFace } from './GiftCardFace';
import { GiftCardStatusBadge } from './GiftCardStatusBadge';

export function GiftCardDetails({ card, stage }: { card: GiftCard; stage: GiftCardStage }) {
  const { t } = useTranslation();
  const party = useGiftCardParty(card);
  const title = t(`giftCards.card.stages.${stage}.title`);
  const { createdAt, redeemedAt, message } = card;
  useAnnounceOnChange(title);

  return (
    <>
      <GiftCardFace
        caption={t(isSentAsGift(card) ? 'giftCards.face.gift' : 'giftCards.face.self')}
        amountText={formatSenCompact(card.amountSen)}
      />
      <View style={styles.summary}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text tone="secondaryText" align="center">
          {t(`giftCards.card.stages.${stage}.message`)}
        </Text>
      </View>
      {(stage === 'toShare' || stage === 'delivered') && (
        <CodeCard label={t('giftCards.card.code')} code={formatGiftCode(card.code)} />
      )}
      <Card style={styles.details}>
        <View style={styles.party}>
          <Text variant="cardTitle">{party}</Text>
          <GiftCardStatusBadge status={card.status} />
        </View>
        {message ? <Text variant="bodyLarge">{`“${message}”`}</Text> : null}
        {createdAt && (
          <>
            <Divider isDashed />
            <View style={styles.party}>
              <Text variant="secondary">{t('giftCards.card.createdOn', { date: createdAt })}</Text>
              {redeemedAt && (
                <Text variant="secondary">
                  {t('giftCards.card.redeemedOn', { date: redeemedAt })}
                </Text>
              )}
            </View>
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.sm },
  details: { gap: spacing.md },
  party: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
