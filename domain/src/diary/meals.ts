import type { LocalizedText } from '../language';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export type Meal = (typeof MEALS)[number];

export const MEAL_NAMES: Record<Meal, LocalizedText> = {
  breakfast: { en: 'Breakfast', es: 'Desayuno' },
  lunch: { en: 'Lunch', es: 'Almuerzo' },
  dinner: { en: 'Dinner', es: 'Cena' },
  snack: { en: 'Snacks', es: 'Tentempiés' },
};
