import type { LocalizedText } from '../language';

/** The 14 major allergens of Regulation (EU) No 1169/2011. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'egg',
  'fish',
  'peanut',
  'soy',
  'milk',
  'treeNuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;

export type Allergen = (typeof ALLERGENS)[number];

export const ALLERGEN_NAMES: Record<Allergen, LocalizedText> = {
  gluten: { en: 'Gluten', es: 'Gluten' },
  crustaceans: { en: 'Crustaceans', es: 'Crustáceos' },
  egg: { en: 'Egg', es: 'Huevo' },
  fish: { en: 'Fish', es: 'Pescado' },
  peanut: { en: 'Peanut', es: 'Cacahuete' },
  soy: { en: 'Soy', es: 'Soja' },
  milk: { en: 'Milk', es: 'Leche' },
  treeNuts: { en: 'Tree nuts', es: 'Frutos de cáscara' },
  celery: { en: 'Celery', es: 'Apio' },
  mustard: { en: 'Mustard', es: 'Mostaza' },
  sesame: { en: 'Sesame', es: 'Sésamo' },
  sulphites: { en: 'Sulphites', es: 'Sulfitos' },
  lupin: { en: 'Lupin', es: 'Altramuces' },
  molluscs: { en: 'Molluscs', es: 'Moluscos' },
};
