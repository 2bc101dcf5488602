import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { countUnits } from '@/domain/cart/cartLines';
import { createDefaultSelection } from '@/domain/cart/selection';
import { needsCustomization } from '@/domain/menu/customization';
import type { MenuItem } from '@/domain/menu/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useSaveCartLine } from '@/hooks/menu/useSaveCartLine';

interface QuickAddButtonProps {
  item: MenuItem;
  style?: StyleProp<ViewStyle>;
}

/** Subscribes to its own item's count, so an addition re-renders no other row. */
export function QuickAddButton({ item, style }: QuickAddButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCartLine = useSaveCartLine();
  const unitCount = useCartStore(({ lines }) =>
    countUnits(lines.filter(({ itemId }) => itemId === item.id)),
  );

  function addItem() {
    if (needsCustomization(item)) navigation.navigate('ItemDetail', { itemId: item.id });
    else saveCartLine(item.name, { ...createDefaultSelection(item), qty: 1 });
  }

  return (
    <IconButton
      icon="add"
      variant="primary"
      isRound
      label={t('menu.quickAdd', { name: item.name })}
      badgeCount={unitCount}
      onPress={addItem}
      style={style}
    />
  );
}
