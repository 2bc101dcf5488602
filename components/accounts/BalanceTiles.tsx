import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import type { IllustrationName } from '@/constants/illustrations';
import { spacing } from '@/constants/theme';
import type { Member } from '@/domain/accounts/types';
import { formatInteger, formatSen } from '@/domain/common/money';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

interface BalanceTileProps {
  illustration: IllustrationName;
  label: string;
  value: string;
  onPress: () => void;
}

function BalanceTile({ illustration, label, value, onPress }: BalanceTileProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      padding={spacing.md}
      style={styles.tile}
    >
      <Illustration name={illustration} size={isNarrow ? 32 : 46} />
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        <Text variant={isNarrow ? 'cardTitle' : 'section'}>{value}</Text>
      </View>
    </Card>
  );
}

export function BalanceTiles({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <BalanceTile
        illustration="twoCups"
        label={t('profile.points')}
        value={formatInteger(member.points)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true })}
      />
      <BalanceTile
        illustration="giftBox"
        label={t('profile.giftBalance')}
        value={formatSen(member.giftBalanceSen)}
        onPress={() => navigation.navigate('GiftCards')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
