import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLine } from '@/components/cart/describeLine';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import { reconcileSelection } from '@/domain/menu/customization';
import type { PricedFavourite } from '@/hooks/menu/usePricedFavourites';
import { useSaveCartLine } from '@/hooks/menu/useSaveCartLine';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { DrinkImage } from './DrinkImage';

interface FavouriteRowProps {
  entry: PricedFavourite;
  /** Shows a remove button. */
  onRemove?: (entry: PricedFavourite) => void;
}

export const FavouriteRow = memo(function FavouriteRow({ entry, onRemove }: FavouriteRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCartLine = useSaveCartLine();
  const isNarrow = useIsNarrow();
  const { favourite, item } = entry;
  const { line, problem } = entry.pricing;
  const name = item?.name ?? t('menu.favourites.unknownItem');

  function openItem() {
    if (!item) return;
    const selection = reconcileSelection(item, favourite);
    navigation.navigate('ItemDetail', { itemId: item.id, selection });
  }

  return (
    <Card padding={10} style={styles.card}>
      <ScalePressable disabled={!item} onPress={openItem} style={styles.summary}>
        <DrinkImage
          imageUrl={item?.imageUrl}
          tileColor={item?.tileColor}
          size={isNarrow ? 52 : 68}
          isGreyed={problem !== undefined}
        />
        <View style={styles.text}>
          <Text variant="cardTitle" tone={problem ? 'secondaryText' : 'text'} numberOfLines={2}>
            {name}
          </Text>
          {line && <Text variant="secondary">{describeLine(line)}</Text>}
          {problem ? (
            <Badge label={t(`menu.problems.${problem}`)} tone="warning" />
          ) : (
            <Text variant="label" weight="bold">
              {formatSen(line.unitSen)}
            </Text>
          )}
        </View>
      </ScalePressable>
      <View style={!isNarrow && styles.actions}>
        {onRemove && (
          <IconButton
            icon="heart"
            variant="plain"
            tone="link"
            label={t('menu.favourites.removeNamed', { name })}
            onPress={() => onRemove(entry)}
          />
        )}
        {!problem && (
          <IconButton
            icon="add"
            variant="primary"
            isRound
            label={t('menu.favourites.addToCart', { name })}
            onPress={() => saveCartLine(name, line)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row' },
});
