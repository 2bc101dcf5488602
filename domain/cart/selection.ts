import type { Choice, ItemSelection, MenuItem, OptionGroup, Size } from '@/domain/menu/types';

export const MAX_ADD_ON_QUANTITY = 3;

export interface ResolvedSelection {
  size: Size;
  choices: Choice[];
  addOns: { addOn: Choice; qty: number }[];
  unitSen: number;
  kcal: number;
}

function sumField(parts: Omit<ResolvedSelection, 'unitSen' | 'kcal'>, field: 'priceSen' | 'kcal') {
  const choicesTotal = parts.choices.reduce((total, choice) => total + choice[field], 0);
  const addOnsTotal = parts.addOns.reduce((total, { addOn, qty }) => total + addOn[field] * qty, 0);
  return parts.size[field] + choicesTotal + addOnsTotal;
}

/**
 * Looks up and prices the parts of `selection`, in menu order. Returns null if it repeats a part
 * or names one that `item` lacks. Option counts are checked by `findUnmetGroups`.
 */
export function resolveSelection(
  item: MenuItem,
  selection: ItemSelection,
): ResolvedSelection | null {
  const size = item.sizes.find(({ code }) => code === selection.sizeCode);
  const choices = item.optionGroups
    .flatMap((group) => group.choices)
    .filter(({ id }) => selection.choiceIds.includes(id));
  const requestedAddOns = selection.addOns.filter(({ qty }) => qty !== 0);
  const addOns = item.addOns.flatMap((addOn) => {
    const qty = requestedAddOns.find(({ choiceId }) => choiceId === addOn.id)?.qty ?? 0;
    return qty > 0 && qty <= MAX_ADD_ON_QUANTITY ? [{ addOn, qty }] : [];
  });
  const isComplete =
    choices.length === selection.choiceIds.length && addOns.length === requestedAddOns.length;
  if (!size || !isComplete) return null;

  const parts = { size, choices, addOns };
  return { ...parts, unitSen: sumField(parts, 'priceSen'), kcal: sumField(parts, 'kcal') };
}

/** Returns the groups whose number of chosen options is outside their min–max range. */
export function findUnmetGroups(item: MenuItem, choiceIds: string[]): OptionGroup[] {
  return item.optionGroups.filter((group) => {
    const chosenCount = group.choices.filter(({ id }) => choiceIds.includes(id)).length;
    return chosenCount < group.min || chosenCount > group.max;
  });
}

/** The first size, with the first `min` choices of each group. */
export function createDefaultSelection(item: MenuItem): ItemSelection {
  return {
    itemId: item.id,
    sizeCode: item.sizes[0]?.code ?? '',
    choiceIds: item.optionGroups.flatMap(({ choices, min }) =>
      choices.slice(0, min).map(({ id }) => id),
    ),
    addOns: [],
  };
}

/** Equal for two selections exactly when they describe the same drink. */
export function getSelectionKey({ itemId, sizeCode, choiceIds, addOns }: ItemSelection): string {
  const addOnKeys = addOns.filter(({ qty }) => qty > 0).map(({ choiceId, qty }) => [choiceId, qty]);
  return JSON.stringify([itemId, sizeCode, [...choiceIds].sort(), addOnKeys.sort()]);
}
