import { ADULT_AGE } from '../bodyComposition';
import { calculateBmi } from '../measurements';
import { type EnergyInputs, type EquationSex, hasInputs, reportMissingInputs } from './inputs';
import { createEstimate, type EnergyResult } from './terms';

const MIN_NORMAL_BMI = 18.5;

interface AnthropometricEquation {
  maxAge: number;
  coefficients: Record<EquationSex, { weight: number; height: number; age: number; constant: number }>;
}

export const MIFFLIN_ST_JEOR: AnthropometricEquation = {
  maxAge: 78,
  coefficients: {
    male: { weight: 10, height: 6.25, age: -5, constant: 5 },
    female: { weight: 10, height: 6.25, age: -5, constant: -161 },
  },
};

export const REVISED_HARRIS_BENEDICT: AnthropometricEquation = {
  maxAge: Infinity,
  coefficients: {
    male: { weight: 13.397, height: 4.799, age: -5.677, constant: 88.362 },
    female: { weight: 9.247, height: 3.098, age: -4.33, constant: 447.593 },
  },
};

/** An unknown age excludes nobody: it is reported as a missing input. */
function isOutsideAdultPopulation({ ageYears, lifeStage }: EnergyInputs, maxAge = Infinity): boolean {
  return lifeStage !== 'none' || (typeof ageYears === 'number' && (ageYears < ADULT_AGE || ageYears > maxAge));
}

function isUnderweight({ weightKg, heightCm }: EnergyInputs): boolean {
  return Boolean(weightKg && heightCm && calculateBmi(weightKg, heightCm) < MIN_NORMAL_BMI);
}

export function estimateFromAnthropometry(equation: AnthropometricEquation, inputs: EnergyInputs): EnergyResult {
  const requiredInputs = ['sex', 'ageYears', 'weightKg', 'heightCm', 'activityFactor'] as const;
  if (isOutsideAdultPopulation(inputs, equation.maxAge) || isUnderweight(inputs)) {
    return { status: 'outsidePopulation' };
  }
  if (!hasInputs(inputs, requiredInputs)) {
    return reportMissingInputs(inputs, requiredInputs);
  }
  const { weight, height, age, constant } = equation.coefficients[inputs.sex];
  return createEstimate(
    [[weight, inputs.weightKg, 'kg'], [height, inputs.heightCm, 'cm'], [age, inputs.ageYears, 'years'], constant],
    inputs.activityFactor,
  );
}

export function estimateKatchMcArdle(inputs: EnergyInputs): EnergyResult {
  const requiredInputs = ['ageYears', 'weightKg', 'bodyFatPct', 'activityFactor'] as const;
  if (isOutsideAdultPopulation(inputs)) {
    return { status: 'outsidePopulation' };
  }
  if (!hasInputs(inputs, requiredInputs)) {
    return reportMissingInputs(inputs, requiredInputs);
  }
  const leanMassKg = inputs.weightKg * (1 - inputs.bodyFatPct / 100);
  return createEstimate([370, [21.6, leanMassKg, 'leanKg']], inputs.activityFactor);
}
