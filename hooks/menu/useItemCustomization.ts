import { useState } from 'react';

import { createDefaultSelection, findUnmetGroups, resolveSelection } from '@/domain/cart/selection';
import { reconcileSelection, setAddOnQuantity, toggleChoice } from '@/domain/menu/customization';
import type { ItemSelection, MenuItem, OptionGroup } from '@/domain/menu/types';

export function useItemCustomization(item: MenuItem, initialSelection?: ItemSelection) {
  const [draft, setDraft] = useState(() => initialSelection ?? createDefaultSelection(item));
  // `item` is live: the operator can remove a choice while the screen is open.
  const selection = reconcileSelection(item, draft);
  const resolved = resolveSelection(item, selection);

  return {
    selection,
    unitSen: resolved?.unitSen ?? 0,
    kcal: Math.max(0, resolved?.kcal ?? 0),
    unmetGroups: findUnmetGroups(item, selection.choiceIds),
    selectSize: (sizeCode: string) => setDraft({ ...selection, sizeCode }),
    toggleOption: (group: OptionGroup, choiceId: string) =>
      setDraft({ ...selection, choiceIds: toggleChoice(selection.choiceIds, group, choiceId) }),
    setAddOn: (choiceId: string, qty: number) =>
      setDraft({ ...selection, addOns: setAddOnQuantity(selection.addOns, choiceId, qty) }),
  };
}
