import type { ItemSelection, MenuItem, OptionGroup } from './types';

export function isSingleChoice({ min, max }: OptionGroup): boolean {
  return min === 1 && max === 1;
}

/** True if a group requires a combination of choices, for which a default would be a guess. */
export function needsCustomization(item: MenuItem): boolean {
  return item.optionGroups.some(({ min, max }) => min > 0 && max > 1);
}

function listChosenIds(group: OptionGroup, choiceIds: string[]): string[] {
  return group.choices.map(({ id }) => id).filter((id) => choiceIds.includes(id));
}

/** True if `group` accepts no further choice until one is cleared. */
export function isGroupFull(group: OptionGroup, choiceIds: string[]): boolean {
  return group.max > 1 && listChosenIds(group, choiceIds).length >= group.max;
}

/** Where `group.max` is 1, a new choice replaces the previous one. */
export function toggleChoice(choiceIds: string[], group: OptionGroup, choiceId: string): string[] {
  if (choiceIds.includes(choiceId)) {
    return isSingleChoice(group) ? choiceIds : choiceIds.filter((id) => id !== choiceId);
  }
  if (isGroupFull(group, choiceIds)) return choiceIds;
  const replacedIds = group.max === 1 ? listChosenIds(group, choiceIds) : [];
  return [...choiceIds.filter((id) => !replacedIds.includes(id)), choiceId];
}

export function setAddOnQuantity(addOns: ItemSelection['addOns'], choiceId: string, qty: number) {
  const otherAddOns = addOns.filter((addOn) => addOn.choiceId !== choiceId);
  return qty > 0 ? [...otherAddOns, { choiceId, qty }] : otherAddOns;
}

/** Drops the parts of a saved selection that `item` no longer has; a lost size becomes the first. */
export function reconcileSelection(item: MenuItem, selection: ItemSelection): ItemSelection {
  const size = item.sizes.find(({ code }) => code === selection.sizeCode) ?? item.sizes[0];
  return {
    itemId: item.id,
    sizeCode: size?.code ?? selection.sizeCode,
    choiceIds: item.optionGroups.flatMap((group) => listChosenIds(group, selection.choiceIds)),
    addOns: selection.addOns.filter(({ choiceId }) =>
      item.addOns.some(({ id }) => id === choiceId),
    ),
  };
}
