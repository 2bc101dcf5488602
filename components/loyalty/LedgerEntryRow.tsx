import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { formatBalance, formatBalanceChange } from '@/domain/loyalty/balances';
import type { LedgerEntry, LedgerReason } from '@/domain/loyalty/types';
import { useTimestampText } from '@/hooks/common/useTimestampText';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

const REASON_ICONS: Record<LedgerReason, IconName> = {
  orderCollected: 'star',
  orderPlaced: 'bag-handle',
  orderFailed: 'arrow-undo',
  orderCancelled: 'arrow-undo',
  giftCardRedeemed: 'gift',
  adjustment: 'create',
  accountDeleted: 'person-remove',
};

export const LedgerEntryRow = memo(function LedgerEntryRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const time = useTimestampText(entry.createdAt);
  const { account, amount, reason, orderId, giftCardId } = entry;
  const isCredit = amount > 0;
  const hasSource = Boolean(orderId ?? giftCardId);

  function openSource() {
    if (orderId) navigation.navigate('OrderReceipt', { orderId });
    else if (giftCardId) navigation.navigate('GiftCardDetail', { giftCardId });
  }

  return (
    <Card padding={spacing.md} onPress={hasSource ? openSource : undefined} style={styles.row}>
      {!isNarrow && <IconTile icon={REASON_ICONS[reason]} tone={isCredit ? 'success' : 'brand'} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="label" weight="bold" style={styles.text}>
            {t(`loyalty.history.reasons.${reason}`)}
          </Text>
          <Text variant="label" weight="bold" tone={isCredit ? 'success' : 'text'}>
            {formatBalanceChange(account, amount)}
          </Text>
        </View>
        {entry.note ? <Text>{entry.note}</Text> : null}
        <View style={[styles.line, styles.details]}>
          <Text variant="caption">{time}</Text>
          <Text variant="caption">
            {t('loyalty.history.balanceAfter', {
              balance: formatBalance(account, entry.balanceAfter),
            })}
          </Text>
        </View>
      </View>
      <View style={styles.chevron}>
        {hasSource && <Icon name="chevron-forward" size={16} tone="secondaryText" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
  details: { flexWrap: 'wrap' },
  chevron: { width: 12, marginLeft: -spacing.sm },
});
