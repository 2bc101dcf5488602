import type { Choice, MenuItem, OptionGroup } from '@/domain/menu/types';

export function buildChoice(id: string): Choice {
  return { id, label: id, priceSen: 0, kcal: 0 };
}

export function buildOptionGroup(min: number, max: number, choiceIds: string[]): OptionGroup {
  return { id: 'fruit', name: 'Fruit', min, max, choices: choiceIds.map(buildChoice) };
}

export function buildMenuItem(name: string, overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: name,
    name,
    category: 'Juices',
    description: '',
    ingredients: [],
    tags: [],
    sizes: [{ code: 'M', label: 'M', priceSen: 1200, kcal: 150 }],
    optionGroups: [],
    addOns: [],
    unavailableStoreIds: [],
    ...overrides,
  };
}
