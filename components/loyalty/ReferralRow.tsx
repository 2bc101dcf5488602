import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import type { Referral } from '@/domain/loyalty/types';

export const ReferralRow = memo(function ReferralRow({ referral }: { referral: Referral }) {
  const { t } = useTranslation();
  const { referredName, status, createdAt } = referral;
  const isRewarded = status === 'rewarded';

  return (
    <Card padding={spacing.md} style={styles.row}>
      <IconTile icon="person" tone={isRewarded ? 'success' : 'brand'} isRound />
      <View style={styles.details}>
        <View style={styles.text}>
          <Text variant="cardTitle">{referredName ?? t('loyalty.refer.unnamedFriend')}</Text>
          <Text variant="secondary">{t('loyalty.refer.joinedOn', { createdAt })}</Text>
        </View>
        <Badge
          tone={isRewarded ? 'success' : 'warning'}
          label={t(`loyalty.refer.${status}`, { amountSen: REFERRAL_VOUCHER_SEN })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
