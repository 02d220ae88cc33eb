import type { Language, LocalizedText } from '../language';
import { formatShortNumber } from '../numbers';
import type { MissingInputs } from './inputs';

const UNIT_NAMES = {
  kg: { en: 'kg', es: 'kg' },
  leanKg: { en: 'kg lean', es: 'kg magros' },
  cm: { en: 'cm', es: 'cm' },
  years: { en: 'y', es: 'años' },
  weeks: { en: 'weeks', es: 'semanas' },
} satisfies Record<string, LocalizedText>;

/** One addend of a linear equation: a constant, or a coefficient times a value. */
export type Term = number | [coefficient: number, value: number, unit: keyof typeof UNIT_NAMES];

export interface EnergyEstimate {
  status: 'estimated';
  terms: Term[];
  termSumKcal: number;
  /** `null` when the terms already include activity. */
  activityFactor: number | null;
  totalKcal: number;
}

export type EnergyResult = EnergyEstimate | MissingInputs | { status: 'outsidePopulation' };

export function createEstimate(terms: Term[], activityFactor: number | null = null): EnergyEstimate {
  const termSumKcal = terms.reduce<number>(
    (sum, term) => sum + (typeof term === 'number' ? term : term[0] * term[1]),
    0,
  );
  return { status: 'estimated', terms, termSumKcal, activityFactor, totalKcal: termSumKcal * (activityFactor ?? 1) };
}

/** Formats `terms` as a sum, such as "10 × 80 kg + 6.25 × 180 cm − 5 × 40 y + 5". */
export function formatTerms(terms: Term[], language: Language): string {
  return terms
    .map((term, index) => {
      const coefficient = typeof term === 'number' ? term : term[0];
      const factor =
        typeof term === 'number'
          ? ''
          : ` × ${formatShortNumber(term[1], language, 2)} ${UNIT_NAMES[term[2]][language]}`;
      if (index === 0) {
        return formatShortNumber(coefficient, language, 3) + factor;
      }
      return `${coefficient < 0 ? '−' : '+'} ${formatShortNumber(Math.abs(coefficient), language, 3)}${factor}`;
    })
    .join(' ');
}
