import { differenceInMonths } from 'date-fns';
import { calculateAge, type CalendarDate, parseCalendarDate } from '../dates';
import type { ActivityLevel } from '../evaluations';
import { isInRange } from '../numbers';

export const LIFE_STAGES = ['none', 'pregnancy', 'exclusiveBreastfeeding', 'partialBreastfeeding'] as const;

export const PRE_PREGNANCY_CLASSES = ['underweight', 'normal', 'overweight', 'obese'] as const;

/** Below this age, NASEM has one equation for every activity level, and age counts in months. */
const MIN_CHILD_AGE = 3;

export const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  inactive: 1.2,
  lowActive: 1.375,
  active: 1.55,
  veryActive: 1.725,
};

export const ACTIVITY_FACTOR_RANGE = { min: 1, max: 2.5 };

export const GESTATION_WEEKS_RANGE = { min: 1, max: 42 };

const CHILDBEARING_AGE_RANGE = { min: 12, max: 60 };

export type EquationSex = 'female' | 'male';

export interface KnownEnergyInputs {
  sex: EquationSex;
  ageYears: number;
  weightKg: number;
  heightCm: number;
  bodyFatPct: number;
  activityLevel: ActivityLevel;
  activityFactor: number;
  gestationWeeks: number;
  prePregnancyClass: (typeof PRE_PREGNANCY_CLASSES)[number];
}

export type EnergyInputName = keyof KnownEnergyInputs;

export type EnergyInputs = { [Name in EnergyInputName]?: KnownEnergyInputs[Name] | null } & {
  lifeStage: (typeof LIFE_STAGES)[number];
};

export interface MissingInputs {
  status: 'missingInputs';
  inputNames: EnergyInputName[];
}

export function reportMissingInputs(inputs: EnergyInputs, names: readonly EnergyInputName[]): MissingInputs {
  return { status: 'missingInputs', inputNames: names.filter((name) => (inputs[name] ?? null) === null) };
}

export function hasInputs<Inputs extends EnergyInputs, Name extends EnergyInputName>(
  inputs: Inputs,
  names: readonly Name[],
): inputs is Inputs & Pick<KnownEnergyInputs, Name> {
  return reportMissingInputs(inputs, names).inputNames.length === 0;
}

export function isInfant(ageYears: EnergyInputs['ageYears']): boolean {
  return typeof ageYears === 'number' && ageYears < MIN_CHILD_AGE;
}

/** True when pregnancy and breastfeeding are worth asking about. */
export function hasLifeStages({ sex, ageYears }: EnergyInputs): boolean {
  return sex === 'female' && typeof ageYears === 'number' && isInRange(ageYears, CHILDBEARING_AGE_RANGE);
}

/** Returns completed years or, below `MIN_CHILD_AGE`, completed months as a fraction of a year. */
export function calculateEquationAge(birthDate: CalendarDate, date: CalendarDate): number {
  const years = calculateAge(birthDate, date);
  return years >= MIN_CHILD_AGE
    ? years
    : differenceInMonths(parseCalendarDate(date), parseCalendarDate(birthDate)) / 12;
}
