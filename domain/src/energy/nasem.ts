import { ADULT_AGE } from '../bodyComposition';
import type { ActivityLevel } from '../evaluations';
import {
  type EnergyInputs,
  type EquationSex,
  hasInputs,
  type KnownEnergyInputs,
  isInfant,
  reportMissingInputs,
} from './inputs';
import { createEstimate, type EnergyEstimate, type EnergyResult, type Term } from './terms';

// Estimated Energy Requirement: NASEM, Dietary Reference Intakes for Energy (2023), doi:10.17226/26818.

type Coefficients = [constant: number, age: number, height: number, weight: number];

const BODY_INPUTS = ['sex', 'ageYears', 'weightKg', 'heightCm'] as const;

type BodyInputs = EnergyInputs & Pick<KnownEnergyInputs, (typeof BODY_INPUTS)[number]>;

const INFANT_COEFFICIENTS: Record<EquationSex, Coefficients> = {
  male: [-716.45, -1, 17.82, 15.06],
  female: [-69.15, 80, 2.65, 54.15],
};

const CHILD_COEFFICIENTS: Record<EquationSex, Record<ActivityLevel, Coefficients>> = {
  male: {
    inactive: [-447.51, 3.68, 13.01, 13.15],
    lowActive: [19.12, 3.68, 8.62, 20.28],
    active: [-388.19, 3.68, 12.66, 20.46],
    veryActive: [-671.75, 3.68, 15.38, 23.25],
  },
  female: {
    inactive: [55.59, -22.25, 8.43, 17.07],
    lowActive: [-297.54, -22.25, 12.77, 14.73],
    active: [-189.55, -22.25, 11.74, 18.34],
    veryActive: [-709.59, -22.25, 18.22, 14.25],
  },
};

const ADULT_COEFFICIENTS: Record<EquationSex, Record<ActivityLevel, Coefficients>> = {
  male: {
    inactive: [753.07, -10.83, 6.5, 14.1],
    lowActive: [581.47, -10.83, 8.3, 14.94],
    active: [1004.82, -10.83, 6.52, 15.91],
    veryActive: [-517.88, -10.83, 15.61, 19.11],
  },
  female: {
    inactive: [584.9, -7.01, 5.72, 11.71],
    lowActive: [575.77, -7.01, 6.6, 12.14],
    active: [710.25, -7.01, 6.54, 12.34],
    veryActive: [511.83, -7.01, 9.07, 12.56],
  },
};

const PREGNANCY_COEFFICIENTS: Record<ActivityLevel, Coefficients> = {
  inactive: [1131.2, -2.04, 0.34, 12.15],
  lowActive: [693.35, -2.04, 5.73, 10.2],
  active: [-223.84, -2.04, 13.23, 8.15],
  veryActive: [-779.72, -2.04, 18.45, 8.73],
};

const GROWTH_KCAL = [
  { belowAge: 0.25, male: 200, female: 180 },
  { belowAge: 0.5, male: 50, female: 60 },
  { belowAge: 1, male: 20, female: 20 },
  { belowAge: 4, male: 20, female: 15 },
  { belowAge: 9, male: 15, female: 15 },
  { belowAge: 14, male: 25, female: 30 },
  { belowAge: ADULT_AGE, male: 20, female: 20 },
];

const BREASTFEEDING_KCAL = { exclusiveBreastfeeding: 400, partialBreastfeeding: 380 };

const PREGNANCY_DEPOSITION_KCAL = { underweight: 300, normal: 200, overweight: 150, obese: -50 };

const KCAL_PER_GESTATION_WEEK = 9.16;

const SECOND_TRIMESTER_START_WEEK = 14;

function listAdditions({ sex, ageYears, lifeStage }: BodyInputs): Term[] {
  if (lifeStage === 'exclusiveBreastfeeding' || lifeStage === 'partialBreastfeeding') {
    return [BREASTFEEDING_KCAL[lifeStage]];
  }
  const growth = GROWTH_KCAL.find(({ belowAge }) => ageYears < belowAge);
  return growth ? [growth[sex]] : [];
}

function applyCoefficients(
  [constant, age, height, weight]: Coefficients,
  inputs: BodyInputs,
  additions = listAdditions(inputs),
): EnergyEstimate {
  return createEstimate([
    constant,
    [age, inputs.ageYears, 'years'],
    [height, inputs.heightCm, 'cm'],
    [weight, inputs.weightKg, 'kg'],
    ...additions,
  ]);
}

function estimateLaterPregnancy(inputs: BodyInputs, activityLevel: ActivityLevel): EnergyResult {
  const requiredInputs = ['gestationWeeks', 'prePregnancyClass'] as const;
  if (!hasInputs(inputs, requiredInputs)) {
    return reportMissingInputs(inputs, requiredInputs);
  }
  return applyCoefficients(PREGNANCY_COEFFICIENTS[activityLevel], inputs, [
    [KCAL_PER_GESTATION_WEEK, inputs.gestationWeeks, 'weeks'],
    PREGNANCY_DEPOSITION_KCAL[inputs.prePregnancyClass],
  ]);
}

export function estimateNasem(inputs: EnergyInputs): EnergyResult {
  if (!hasInputs(inputs, BODY_INPUTS)) {
    return reportMissingInputs(inputs, BODY_INPUTS);
  }
  const { sex, ageYears, activityLevel, lifeStage, gestationWeeks } = inputs;
  if (isInfant(ageYears)) {
    return applyCoefficients(INFANT_COEFFICIENTS[sex], inputs);
  }
  if (!activityLevel) {
    return reportMissingInputs(inputs, ['activityLevel']);
  }
  const isFirstTrimester = typeof gestationWeeks === 'number' && gestationWeeks < SECOND_TRIMESTER_START_WEEK;
  if (lifeStage === 'pregnancy' && !isFirstTrimester) {
    return estimateLaterPregnancy(inputs, activityLevel);
  }
  const coefficients = ageYears < ADULT_AGE ? CHILD_COEFFICIENTS : ADULT_COEFFICIENTS;
  return applyCoefficients(coefficients[sex][activityLevel], inputs);
}
