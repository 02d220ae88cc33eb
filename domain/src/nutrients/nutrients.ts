export const MACRONUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;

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
