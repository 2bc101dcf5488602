import { ALL_DIETARY_TAGS, type DrinkRecipe } from './drinkRecipe';

export const HEALTHY_BLENDS: DrinkRecipe[] = [
  {
    id: 'beet-boost',
    name: 'Beet Boost',
    description: 'Deep, sweet and earthy. Good before a run.',
    ingredients: ['Beetroot', 'Red apple', 'Orange'],
    tags: ALL_DIETARY_TAGS,
    farmOrigin: 'Cameron Highlands, Pahang',
    tileColor: '#F3DFE8',
    smallSize: { priceSen: 1200, kcal: 140 },
  },
  {
    id: 'apple-cucumber',
    name: 'Apple Cucumber',
    description: 'Clean, cooling and light.',
    ingredients: ['Green apple', 'Japanese cucumber', 'Celery', 'Lime'],
    tags: ALL_DIETARY_TAGS,
    farmOrigin: 'Lojing, Kelantan',
    tileColor: '#EAF6E4',
    smallSize: { priceSen: 1000, kcal: 105 },
  },
  {
    id: 'turmeric-ginger',
    name: 'Turmeric Ginger',
    description: 'A fiery golden tonic with a soft finish.',
    ingredients: ['Turmeric', 'Bentong ginger', 'Orange', 'Honey', 'Black pepper'],
    tags: ['dairy-free'],
    farmOrigin: 'Bentong, Pahang',
    tileColor: '#FCF0D0',
    smallSize: { priceSen: 1100, kcal: 100 },
  },
  {
    id: 'cocoa-protein',
    name: 'Cocoa Protein',
    description: 'Thick and chocolatey, made for after the gym.',
    ingredients: ['Cocoa', 'Dark chocolate', 'Banana', 'Whey protein', 'Fresh milk'],
    tags: [],
    farmOrigin: 'Tawau, Sabah',
    tileColor: '#F1E3D6',
    smallSize: { priceSen: 1500, kcal: 340 },
  },
];
