import type { Language } from '../language';
import { formatShortNumber } from '../numbers';
import { type Nutrient, NUTRIENT_UNITS } from './nutrients';

/** Formats an amount with its unit: "1,700 kcal", "62 g", "2.4 mg". An unknown amount is a dash. */
export function formatNutrient(nutrient: Nutrient, amount: number | null, language: Language): string {
  if (amount === null) {
    return '–';
  }
  const maxDecimalCount = nutrient !== 'kcal' && amount < 10 ? 1 : 0;
  return `${formatShortNumber(amount, language, maxDecimalCount)} ${NUTRIENT_UNITS[nutrient]}`;
}
