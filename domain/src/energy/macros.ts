import { KCAL_PER_GRAM, type Macronutrient, MACRONUTRIENTS } from '../nutrients';
import { type NumberRange, roundHalfUp } from '../numbers';
import { isInfant } from './inputs';

export const MACRO_UNITS = ['percent', 'gramsPerKg'] as const;

export type MacroUnit = (typeof MACRO_UNITS)[number];

export const MACRO_UNIT_RANGES: Record<MacroUnit, NumberRange> = {
  percent: { min: 0, max: 100, unit: '%' },
  gramsPerKg: { min: 0, max: 30, unit: 'g/kg' },
};

/** How far three given macros may be from the energy target, as a fraction of it. */
const TOTAL_TOLERANCES: Record<MacroUnit, number> = { percent: 0.005, gramsPerKg: 0.05 };

export type MacroAmounts = Record<Macronutrient, number | null>;

export interface MacroBasis {
  macroUnit: MacroUnit;
  dailyKcal: number;
  /** Required when `macroUnit` is `gramsPerKg`. */
  weightKg: number | null;
}

export const NO_MACROS: MacroAmounts = { proteinG: null, carbsG: null, fatG: null };

/** Returns a starting point of 20% protein and 30% fat. An infant needs more fat, so it gets no default. */
export function getDefaultMacroPercentages(ageYears: number | null | undefined): MacroAmounts {
  return isInfant(ageYears) ? NO_MACROS : { proteinG: 20, carbsG: null, fatG: 30 };
}

function mapMacros(calculateAmount: (macronutrient: Macronutrient) => number | null): MacroAmounts {
  return { proteinG: calculateAmount('proteinG'), carbsG: calculateAmount('carbsG'), fatG: calculateAmount('fatG') };
}

function getGramsPerUnit(macronutrient: Macronutrient, { macroUnit, dailyKcal, weightKg }: MacroBasis): number {
  return macroUnit === 'percent' ? dailyKcal / 100 / KCAL_PER_GRAM[macronutrient] : (weightKg ?? NaN);
}

/**
 * Converts `amounts` in `basis.macroUnit` to whole grams. A single blank macro takes the remaining energy.
 * Returns `null` when the amounts exceed the energy target, or when all three are given and do not add up to it.
 */
export function calculateMacroGrams(amounts: MacroAmounts, basis: MacroBasis): MacroAmounts | null {
  const getGrams = (macronutrient: Macronutrient) =>
    (amounts[macronutrient] ?? 0) * getGramsPerUnit(macronutrient, basis);
  const blankCount = MACRONUTRIENTS.filter((macronutrient) => amounts[macronutrient] === null).length;
  const assignedKcal = MACRONUTRIENTS.reduce((sum, name) => sum + getGrams(name) * KCAL_PER_GRAM[name], 0);
  const remainingKcal = roundHalfUp(basis.dailyKcal - assignedKcal, 6);
  const isConsistent =
    blankCount === 0
      ? Math.abs(remainingKcal) <= basis.dailyKcal * TOTAL_TOLERANCES[basis.macroUnit]
      : remainingKcal >= 0;
  if (!isConsistent) {
    return null;
  }
  return mapMacros((macronutrient) => {
    if (amounts[macronutrient] !== null) {
      return roundHalfUp(getGrams(macronutrient));
    }
    return blankCount === 1 ? roundHalfUp(remainingKcal / KCAL_PER_GRAM[macronutrient]) : null;
  });
}

/** Expresses `grams` in `basis.macroUnit`. When all three are known, carbs are left blank to take the remainder. */
export function expressMacroGrams(grams: MacroAmounts, basis: MacroBasis): MacroAmounts {
  const isComplete = MACRONUTRIENTS.every((macronutrient) => grams[macronutrient] !== null);
  return mapMacros((macronutrient) => {
    const amount = isComplete && macronutrient === 'carbsG' ? null : grams[macronutrient];
    const decimalCount = basis.macroUnit === 'percent' ? 1 : 2;
    return amount === null ? null : roundHalfUp(amount / getGramsPerUnit(macronutrient, basis), decimalCount);
  });
}
