import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { getSelectionKey } from '@/domain/cart/selection';
import { formatSen } from '@/domain/common/money';
import type { ItemSelection, MenuItem } from '@/domain/menu/types';
import { MAX_LINE_QUANTITY } from '@/domain/orders/api';
import type { CartLine } from '@/domain/orders/types';
import { useItemCustomization } from '@/hooks/menu/useItemCustomization';
import { useSaveCartLine } from '@/hooks/menu/useSaveCartLine';
import { useUnavailableReason } from '@/hooks/menu/useUnavailableReason';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { AddOnPicker } from './AddOnPicker';
import { FavouriteButton } from './FavouriteButton';
import { ItemHeroLayout } from './ItemHeroLayout';
import { ItemSummary } from './ItemSummary';
import { describeChoiceRange, OptionGroupPicker } from './OptionGroupPicker';
import { SizePicker } from './SizePicker';

interface ItemCustomizerProps {
  item: MenuItem;
  initialSelection?: ItemSelection;
  /** The cart line that saving replaces. */
  editedLine?: CartLine;
}

export function ItemCustomizer({ item, initialSelection, editedLine }: ItemCustomizerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const saveCartLine = useSaveCartLine();
  const customization = useItemCustomization(item, editedLine ?? initialSelection);
  const { selection, unitSen, kcal } = customization;
  const [qty, setQty] = useState(editedLine?.qty ?? 1);
  const isSaved = useRef(false);

  const [unmetGroup] = customization.unmetGroups;
  const incompleteReason =
    unmetGroup && `${unmetGroup.name}: ${describeChoiceRange(t, unmetGroup)}`;
  const unavailableReason = useUnavailableReason(item);
  const blockedReason = unavailableReason ?? incompleteReason;
  const amount = formatSen(unitSen * qty);
  useAnnounceOnChange(`${amount}, ${t('menu.kcal', { kcal })}`);

  function saveLine() {
    // The button stays mounted during the closing transition, where a second tap would add again.
    if (isSaved.current) return;
    const lineKey = editedLine && getSelectionKey(editedLine);
    isSaved.current = saveCartLine(item.name, { ...selection, qty }, lineKey);
    if (isSaved.current) navigation.goBack();
  }

  const quantityStepper = (
    <Stepper
      name={t('menu.item.quantityName')}
      value={qty}
      min={1}
      max={MAX_LINE_QUANTITY}
      onChange={setQty}
    />
  );
  const footer = (
    <>
      {blockedReason ? (
        <Text role="alert" variant="label" tone="warning" align="center">
          {blockedReason}
        </Text>
      ) : null}
      <View style={styles.row}>
        {!isNarrow && quantityStepper}
        <Button
          label={t(editedLine ? 'menu.item.updateCart' : 'menu.item.addToCart')}
          amount={amount}
          isDisabled={blockedReason !== undefined}
          onPress={saveLine}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen body="fixed" background="surface" footer={footer}>
      <ItemHeroLayout
        item={item}
        isGreyed={unavailableReason !== undefined}
        headerAction={<FavouriteButton selection={selection} incompleteReason={incompleteReason} />}
      >
        <ItemSummary item={item} kcal={kcal} />
        {item.sizes.length > 1 && (
          <SizePicker
            sizes={item.sizes}
            selectedCode={selection.sizeCode}
            onSelect={customization.selectSize}
          />
        )}
        {item.optionGroups.map((group) => (
          <OptionGroupPicker
            key={group.id}
            group={group}
            choiceIds={selection.choiceIds}
            onToggle={(choiceId) => customization.toggleOption(group, choiceId)}
          />
        ))}
        {item.addOns.length > 0 && (
          <AddOnPicker
            addOns={item.addOns}
            chosenAddOns={selection.addOns}
            onChange={customization.setAddOn}
          />
        )}
        {isNarrow && (
          <View style={styles.row}>
            <Text variant="cardTitle" style={styles.fill}>
              {t('menu.item.quantity')}
            </Text>
            {quantityStepper}
          </View>
        )}
      </ItemHeroLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
