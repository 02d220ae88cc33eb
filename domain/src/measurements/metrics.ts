import type { LocalizedText } from '../language';
import type { NumberRange } from '../numbers';

export const METRICS = ['weightKg', 'heightCm', 'bmi', 'waistCm', 'hipCm', 'bodyFatPct'] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_RANGES = {
  weightKg: { min: 2, max: 400, unit: 'kg' },
  heightCm: { min: 50, max: 250, unit: 'cm' },
  bmi: { min: 5, max: 150, unit: '' },
  waistCm: { min: 20, max: 300, unit: 'cm' },
  hipCm: { min: 20, max: 300, unit: 'cm' },
  bodyFatPct: { min: 1, max: 80, unit: '%' },
} satisfies Record<Metric, NumberRange>;

export const METRIC_NAMES: Record<Metric, LocalizedText> = {
  weightKg: { en: 'Weight', es: 'Peso' },
  heightCm: { en: 'Height', es: 'Estatura' },
  bmi: { en: 'BMI', es: 'IMC' },
  waistCm: { en: 'Waist', es: 'Cintura' },
  hipCm: { en: 'Hip', es: 'Cadera' },
  bodyFatPct: { en: 'Body fat', es: 'Grasa corporal' },
};
