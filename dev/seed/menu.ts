import { addDaysToDate, type IsoDate } from '@/domain/common/time';
import {
  MERCHANDISE_CATEGORY,
  type Choice,
  type MenuItem,
  type OptionGroup,
  type Size,
} from '@/domain/menu/types';

import type { DrinkRecipe } from './drinkRecipe';
import { HEALTHY_BLENDS } from './healthyBlends';
import { JUICES } from './juices';
import { SMOOTHIES } from './smoothies';

const ICE: OptionGroup = {
  id: 'ice',
  name: 'Ice',
  min: 1,
  max: 1,
  choices: [
    { id: 'regular-ice', label: 'Regular ice', priceSen: 0, kcal: 0 },
    { id: 'less-ice', label: 'Less ice', priceSen: 0, kcal: 0 },
    { id: 'no-ice', label: 'No ice', priceSen: 0, kcal: 0 },
  ],
};

const TOPPINGS: OptionGroup = {
  id: 'toppings',
  name: 'Toppings',
  min: 0,
  max: 2,
  choices: [
    { id: 'granola', label: 'Granola', priceSen: 150, kcal: 60 },
    { id: 'toasted-coconut', label: 'Toasted coconut', priceSen: 100, kcal: 35 },
    { id: 'cacao-nibs', label: 'Cacao nibs', priceSen: 150, kcal: 40 },
  ],
};

const CHIA: Choice = { id: 'chia', label: 'Chia seeds', priceSen: 200, kcal: 25 };
const GINGER: Choice = { id: 'ginger-shot', label: 'Ginger shot', priceSen: 250, kcal: 10 };
const ALOE: Choice = { id: 'aloe-vera', label: 'Aloe vera', priceSen: 200, kcal: 15 };
const PROTEIN: Choice = { id: 'pea-protein', label: 'Pea protein', priceSen: 300, kcal: 55 };

const DRINK_CATEGORIES = [
  { category: 'Juices', recipes: JUICES, optionGroups: [ICE], addOns: [CHIA, GINGER, ALOE] },
  {
    category: 'Smoothies',
    recipes: SMOOTHIES,
    optionGroups: [ICE, TOPPINGS],
    addOns: [CHIA, PROTEIN],
  },
  {
    category: 'Healthy blends',
    recipes: HEALTHY_BLENDS,
    optionGroups: [ICE],
    addOns: [CHIA, GINGER, PROTEIN],
  },
];

const TUMBLER: MenuItem = {
  id: 'petik-tumbler',
  name: 'Petik Tumbler',
  category: MERCHANDISE_CATEGORY,
  description: 'Insulated steel that keeps a drink cold for 12 hours',
  ingredients: [],
  tags: [],
  tileColor: '#FFE9DA',
  sizes: [{ code: 'one-size', label: '22 oz', priceSen: 4500, kcal: 0 }],
  optionGroups: [],
  addOns: [],
  unavailableStoreIds: [],
};

function createSizes({ priceSen, kcal }: DrinkRecipe['smallSize']): Size[] {
  const scaleKcal = (ounces: number) => Math.round((kcal * ounces) / 12 / 5) * 5;
  return [
    { code: 'S', label: 'S · 12 oz', priceSen, kcal },
    { code: 'M', label: 'M · 16 oz', priceSen: priceSen + 200, kcal: scaleKcal(16) },
    { code: 'L', label: 'L · 22 oz', priceSen: priceSen + 450, kcal: scaleKcal(22) },
  ];
}

function createDrinks(today: IsoDate): MenuItem[] {
  return DRINK_CATEGORIES.flatMap(({ recipes, ...categoryFields }) =>
    recipes.map(({ smallSize, seasonDayOffsets, unavailableStoreIds = [], ...recipeFields }) => ({
      ...recipeFields,
      ...categoryFields,
      sizes: createSizes(smallSize),
      seasonalFrom: seasonDayOffsets && addDaysToDate(today, seasonDayOffsets[0]),
      seasonalTo: seasonDayOffsets && addDaysToDate(today, seasonDayOffsets[1]),
      unavailableStoreIds,
    })),
  );
}

export function createMenuItems(today: IsoDate, imageBaseUrl: string): MenuItem[] {
  return [...createDrinks(today), TUMBLER].map((item, index) => ({
    ...item,
    imageUrl: `${imageBaseUrl}/${item.id}.webp`,
    sortOrder: (index + 1) * 10,
  }));
}
