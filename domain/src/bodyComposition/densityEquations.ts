import type { NumberRange } from '../numbers';

type SkinfoldSite = 'chest' | 'midaxillary' | 'biceps' | 'triceps' | 'subscapular' | 'abdomen' | 'suprailiac' | 'thigh';

export interface DensityEquation {
  method: 'durninWomersley' | 'jacksonPollock3' | 'jacksonPollock7';
  sex: 'female' | 'male';
  /** The ages of the people from whom the equation was derived. */
  ageRange: NumberRange;
  sites: readonly SkinfoldSite[];
  /** Returns body density in g/mL, or `null` when `sumMm` is beyond the equation. */
  calculateDensity(sumMm: number, age: number): number | null;
}

const FOUR_SITES = ['biceps', 'triceps', 'subscapular', 'suprailiac'] as const;

const SEVEN_SITES = ['chest', 'midaxillary', 'triceps', 'subscapular', 'abdomen', 'suprailiac', 'thigh'] as const;

function createLogarithmicEquation(ageBands: { minAge: number; intercept: number; slope: number }[]) {
  return (sumMm: number, age: number) => {
    const band = ageBands.findLast(({ minAge }) => age >= minAge);
    return band ? band.intercept - band.slope * Math.log10(sumMm) : null;
  };
}

function createQuadraticEquation(intercept: number, linear: number, quadratic: number, perYear: number) {
  // Past the parabola's vertex, thicker skinfolds would give less body fat.
  const maxSumMm = linear / (2 * quadratic);
  return (sumMm: number, age: number) =>
    sumMm > maxSumMm ? null : intercept - linear * sumMm + quadratic * sumMm ** 2 - perYear * age;
}

/** docs/body-composition.md has the citations. */
export const DENSITY_EQUATIONS: readonly DensityEquation[] = [
  {
    method: 'durninWomersley',
    sex: 'male',
    ageRange: { min: 17, max: 72 },
    sites: FOUR_SITES,
    calculateDensity: createLogarithmicEquation([
      { minAge: 17, intercept: 1.162, slope: 0.063 },
      { minAge: 20, intercept: 1.1631, slope: 0.0632 },
      { minAge: 30, intercept: 1.1422, slope: 0.0544 },
      { minAge: 40, intercept: 1.162, slope: 0.07 },
      { minAge: 50, intercept: 1.1715, slope: 0.0779 },
    ]),
  },
  {
    method: 'durninWomersley',
    sex: 'female',
    ageRange: { min: 16, max: 68 },
    sites: FOUR_SITES,
    calculateDensity: createLogarithmicEquation([
      { minAge: 16, intercept: 1.1549, slope: 0.0678 },
      { minAge: 20, intercept: 1.1599, slope: 0.0717 },
      { minAge: 30, intercept: 1.1423, slope: 0.0632 },
      { minAge: 40, intercept: 1.1333, slope: 0.0612 },
      { minAge: 50, intercept: 1.1339, slope: 0.0645 },
    ]),
  },
  {
    method: 'jacksonPollock3',
    sex: 'male',
    ageRange: { min: 18, max: 61 },
    sites: ['chest', 'abdomen', 'thigh'],
    calculateDensity: createQuadraticEquation(1.10938, 0.0008267, 0.0000016, 0.0002574),
  },
  {
    method: 'jacksonPollock3',
    sex: 'female',
    ageRange: { min: 18, max: 55 },
    sites: ['triceps', 'suprailiac', 'thigh'],
    calculateDensity: createQuadraticEquation(1.0994921, 0.0009929, 0.0000023, 0.0001392),
  },
  {
    method: 'jacksonPollock7',
    sex: 'male',
    ageRange: { min: 18, max: 61 },
    sites: SEVEN_SITES,
    calculateDensity: createQuadraticEquation(1.112, 0.00043499, 0.00000055, 0.00028826),
  },
  {
    method: 'jacksonPollock7',
    sex: 'female',
    ageRange: { min: 18, max: 55 },
    sites: SEVEN_SITES,
    calculateDensity: createQuadraticEquation(1.097, 0.00046971, 0.00000056, 0.00012828),
  },
];
