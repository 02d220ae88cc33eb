import type { LocalizedText } from '../language';

export const MACRONUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;

export const ENERGY_AND_MACROS = ['kcal', ...MACRONUTRIENTS] as const;

export const OPTIONAL_NUTRIENTS = [
  ...MACRONUTRIENTS,
  'fibreG',
  'sugarsG',
  'saturatedFatG',
  'sodiumMg',
  'potassiumMg',
  'calciumMg',
  'ironMg',
] as const;

export type Macronutrient = (typeof MACRONUTRIENTS)[number];

export type OptionalNutrient = (typeof OPTIONAL_NUTRIENTS)[number];

/** An unknown amount is `null`, never 0. */
export type Nutrients = { kcal: number } & Record<OptionalNutrient, number | null>;

export type Nutrient = keyof Nutrients;

export const NUTRIENT_NAMES: Record<Nutrient, LocalizedText> = {
  kcal: { en: 'Energy', es: 'Energía' },
  proteinG: { en: 'Protein', es: 'Proteínas' },
  carbsG: { en: 'Carbs', es: 'Hidratos' },
  fatG: { en: 'Fat', es: 'Grasas' },
  fibreG: { en: 'Fibre', es: 'Fibra' },
  sugarsG: { en: 'Sugars', es: 'Azúcares' },
  saturatedFatG: { en: 'Saturated fat', es: 'Grasas saturadas' },
  sodiumMg: { en: 'Sodium', es: 'Sodio' },
  potassiumMg: { en: 'Potassium', es: 'Potasio' },
  calciumMg: { en: 'Calcium', es: 'Calcio' },
  ironMg: { en: 'Iron', es: 'Hierro' },
};

export const NUTRIENT_UNITS: Record<Nutrient, 'kcal' | 'g' | 'mg'> = {
  kcal: 'kcal',
  proteinG: 'g',
  carbsG: 'g',
  fatG: 'g',
  fibreG: 'g',
  sugarsG: 'g',
  saturatedFatG: 'g',
  sodiumMg: 'mg',
  potassiumMg: 'mg',
  calciumMg: 'mg',
  ironMg: 'mg',
};

/** The general Atwater factors. */
export const KCAL_PER_GRAM: Record<Macronutrient, number> = { proteinG: 4, carbsG: 4, fatG: 9 };
