import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '@/domain/orders/api';
import type { CartLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

/**
 * Returns a function that adds `line` to the cart, or replaces the line with `lineKey`, and tells
 * the user the result. It returns false if the cart is full.
 */
export function useSaveCartLine() {
  const { t } = useTranslation();
  const addLine = useCartStore((cart) => cart.addLine);
  const replaceLine = useCartStore((cart) => cart.replaceLine);

  return function saveCartLine(itemName: string, line: CartLine, lineKey?: string): boolean {
    const isSaved = lineKey ? replaceLine(lineKey, line) : addLine(line);
    playHaptic(isSaved ? 'impact' : 'warning');
    if (isSaved) {
      AccessibilityInfo.announceForAccessibility(t('menu.addedToCart', { name: itemName }));
    } else {
      showToast(
        t('menu.cartFull', { lineLimit: MAX_LINE_COUNT, quantityLimit: MAX_LINE_QUANTITY }),
      );
    }
    return isSaved;
  };
}
