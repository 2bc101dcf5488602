import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeLines } from '@/domain/cart/cartLines';
import { subtractLines } from '@/domain/cart/subtractLines';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '@/domain/orders/api';
import { planReorder } from '@/domain/orders/reorder';
import type { CartLine, Order } from '@/domain/orders/types';
import { useMenuItemsById, useSelectedStore } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';
import { useRuntime } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

/** Repeats `order` at the selected store, or at its own store if none is selected. */
export function useReorder(order: Order) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cart, preferences } = useRuntime().stores;
  const itemsById = useMenuItemsById();
  const storeId = useSelectedStore()?.id ?? order.storeId;
  const now = useNow();
  const [isPrompting, setIsPrompting] = useState(false);
  const plan = itemsById && planReorder(order.lines, { itemsById, storeId, now });
  const { lines = [], changes = [] } = plan ?? {};

  function openCheckout(requestedLines: CartLine[]) {
    const cartLines = mergeLines(requestedLines);
    setIsPrompting(false);
    if (!cartLines) {
      showToast(
        t('menu.cartFull', { lineLimit: MAX_LINE_COUNT, quantityLimit: MAX_LINE_QUANTITY }),
      );
      return;
    }
    cart.getState().setLines(cartLines);
    preferences.getState().update({ selectedStoreId: storeId });
    playHaptic('impact');
    navigation.navigate('Checkout', { reorderChanges: changes });
  }

  return {
    /** Undefined until the menu has loaded. */
    plan,
    /** True while the member must decide about their cart, or be told that no line is available. */
    isPrompting,
    startReorder() {
      const wouldLoseLines = subtractLines(cart.getState().lines, lines).length > 0;
      if (lines.length === 0 || wouldLoseLines) setIsPrompting(true);
      else openCheckout(lines);
    },
    addToCart: () => openCheckout([...cart.getState().lines, ...lines]),
    replaceCart: () => openCheckout(lines),
    openMenu() {
      setIsPrompting(false);
      navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true });
    },
    closePrompt: () => setIsPrompting(false),
  };
}

export type Reorder = ReturnType<typeof useReorder>;
