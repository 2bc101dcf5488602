import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing, type ColorName } from '@/constants/theme';
import type { Member } from '@/domain/accounts/types';
import { formatSen } from '@/domain/common/money';

interface BalanceTileProps {
  icon: IconName;
  iconTone: ColorName;
  label: string;
  value: string;
  onPress: () => void;
}

function BalanceTile({ icon, iconTone, label, value, onPress }: BalanceTileProps) {
  return (
    <Card aria-label={`${label}, ${value}`} onPress={onPress} padding={14} style={styles.tile}>
      <View style={styles.labelRow}>
        <Icon name={icon} size={16} tone={iconTone} />
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="section">{value}</Text>
    </Card>
  );
}

export function BalanceTiles({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <BalanceTile
        icon="star"
        iconTone="star"
        label={t('profile.points')}
        value={String(member.points)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true })}
      />
      <BalanceTile
        icon="wallet"
        iconTone="link"
        label={t('profile.giftBalance')}
        value={formatSen(member.giftBalanceSen)}
        onPress={() => navigation.navigate('GiftCards')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, minWidth: '45%', gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
