import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

export function ShortcutTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <View style={styles.tiles}>
      <Tile
        icon="storefront"
        label={t('home.shortcuts.stores')}
        onPress={() => navigate('Stores')}
      />
      <Tile
        icon="star"
        label={t('home.shortcuts.rewards')}
        onPress={() => navigate('Tabs', { screen: 'Rewards' })}
      />
      <Tile
        icon="gift"
        label={t('home.shortcuts.giftCards')}
        onPress={() => navigate('GiftCards')}
      />
      <Tile icon="people" label={t('home.shortcuts.refer')} onPress={() => navigate('Refer')} />
    </View>
  );
}

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const isNarrow = useIsNarrow();
  return (
    <Card
      aria-label={label}
      padding={spacing.xs}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.halfWidth]}
    >
      <Icon name={icon} size={24} tone="link" />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  halfWidth: { flexBasis: '40%' },
});
