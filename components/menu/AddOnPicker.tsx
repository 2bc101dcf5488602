import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { MAX_ADD_ON_QUANTITY } from '@/domain/cart/selection';
import type { Choice, ItemSelection } from '@/domain/menu/types';

interface AddOnPickerProps {
  addOns: Choice[];
  chosenAddOns: ItemSelection['addOns'];
  onChange: (choiceId: string, qty: number) => void;
}

export function AddOnPicker({ addOns, chosenAddOns, onChange }: AddOnPickerProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader
        size="small"
        title={t('menu.item.addOns')}
        hint={t('menu.item.addOnLimit', { max: MAX_ADD_ON_QUANTITY })}
      />
      {addOns.map(({ id, label, priceSen, kcal }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <View style={styles.text}>
              <Text variant="label">{label}</Text>
              <Text variant="secondary">{t('menu.item.addOnDetail', { priceSen, kcal })}</Text>
            </View>
            <Stepper
              name={label}
              value={chosenAddOns.find(({ choiceId }) => choiceId === id)?.qty ?? 0}
              min={0}
              max={MAX_ADD_ON_QUANTITY}
              onChange={(qty) => onChange(id, qty)}
            />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
});
