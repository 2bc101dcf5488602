import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import { calculateSubtotalSen } from '@/domain/cart/linePricing';
import { formatSen } from '@/domain/common/money';
import { MAX_LINE_QUANTITY } from '@/domain/orders/api';
import type { CartEntry } from '@/hooks/cart/usePricedCart';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { describeLine } from './describeLine';

export function CartLineRow({ entry }: { entry: CartEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const setLineQuantity = useCartStore((cart) => cart.setLineQuantity);
  const { lineKey, cartLine, item } = entry;
  const { line, problem } = entry.pricing;
  const name = item?.name ?? t('cart.unknownItem');
  const description = line && describeLine(line);
  const status = problem ? t(`menu.problems.${problem}`) : formatSen(calculateSubtotalSen([line]));

  return (
    <View style={isNarrow && !problem ? styles.stackedRow : styles.row}>
      <ScalePressable
        aria-label={[t('cart.editLine', { name }), description, status].filter(Boolean).join(', ')}
        disabled={!item}
        onPress={() =>
          navigation.navigate('ItemDetail', { itemId: cartLine.itemId, cartLineKey: lineKey })
        }
        style={styles.summary}
      >
        <DrinkImage
          imageUrl={item?.imageUrl}
          tileColor={item?.tileColor}
          size={58}
          isGreyed={problem !== undefined}
        />
        <View style={styles.text}>
          <Text variant="label" weight="bold" tone={problem ? 'secondaryText' : 'text'}>
            {name}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
          {problem ? (
            <Badge tone="warning" label={status} />
          ) : (
            <Text variant="label" weight="bold">
              {status}
            </Text>
          )}
        </View>
      </ScalePressable>
      {problem ? (
        <IconButton
          icon="trash-outline"
          variant="tint"
          isRound
          label={t('common.removeNamed', { name })}
          onPress={() => setLineQuantity(lineKey, 0)}
        />
      ) : (
        <Stepper
          name={name}
          value={cartLine.qty}
          min={1}
          max={MAX_LINE_QUANTITY}
          isRemovable
          onChange={(qty) => setLineQuantity(lineKey, qty)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { alignItems: 'flex-end', gap: spacing.xs },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
