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

const IMAGE_SIZE = 58;

export function CartLineRow({ entry }: { entry: CartEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { lineKey, cartLine, item } = entry;
  const { line, problem } = entry.pricing;
  const name = item?.name ?? t('cart.unknownItem');
  const description = line && describeLine(line);
  const statusText = problem
    ? t(`menu.problems.${problem}`)
    : formatSen(calculateSubtotalSen([line]));
  const status = problem ? (
    <Badge tone="warning" label={statusText} />
  ) : (
    <Text variant="label" weight="bold">
      {statusText}
    </Text>
  );

  return (
    <View style={!isNarrow && styles.row}>
      <ScalePressable
        aria-label={[t('cart.editLine', { name }), description, statusText]
          .filter(Boolean)
          .join(', ')}
        disabled={!item}
        onPress={() =>
          navigation.navigate('ItemDetail', { itemId: cartLine.itemId, cartLineKey: lineKey })
        }
        style={styles.summary}
      >
        <DrinkImage
          imageUrl={item?.imageUrl}
          tileColor={item?.tileColor}
          size={IMAGE_SIZE}
          isGreyed={problem !== undefined}
        />
        <View style={styles.text}>
          <Text variant="label" weight="bold" tone={problem ? 'secondaryText' : 'text'}>
            {name}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
          {!isNarrow && status}
        </View>
      </ScalePressable>
      <View style={isNarrow && styles.narrowFooter}>
        {isNarrow && status}
        <QuantityControl entry={entry} name={name} />
      </View>
    </View>
  );
}

/** A line with a problem can only be removed. */
function QuantityControl({ entry, name }: { entry: CartEntry; name: string }) {
  const { t } = useTranslation();
  const setLineQuantity = useCartStore((cart) => cart.setLineQuantity);
  const setQuantity = (qty: number) => setLineQuantity(entry.lineKey, qty);

  if (entry.pricing.problem) {
    return (
      <IconButton
        icon="trash-outline"
        variant="tint"
        isRound
        label={t('common.removeNamed', { name })}
        onPress={() => setQuantity(0)}
      />
    );
  }
  return (
    <Stepper
      name={name}
      value={entry.cartLine.qty}
      min={1}
      max={MAX_LINE_QUANTITY}
      isRemovable
      onChange={setQuantity}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  narrowFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: IMAGE_SIZE + spacing.md,
  },
});
