import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import type { CartEntry } from '@/hooks/cart/usePricedCart';

import { CartLineRow } from './CartLineRow';

export function CartLinesCard({ entries }: { entries: CartEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding={0}>
      <View style={styles.lines}>
        {entries.map((entry) => (
          <CartLineRow key={entry.lineKey} entry={entry} />
        ))}
      </View>
      <Divider />
      <Button
        variant="text"
        icon="add"
        isCompact
        label={t('cart.addMore')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: 14, padding: 14 } });
