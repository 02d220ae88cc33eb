import { type Allergen, ALLERGEN_NAMES, ALLERGENS } from '../allergens';
import type { Language } from '../language';
import type { ClinicalHistory, EvaluationAnswers } from './schemas';

export interface Allergies {
  /** The ticked major allergens, in checklist order. */
  allergens: Allergen[];
  freeText: string | null;
}

export function getAllergies({ allergens = [], allergies = null }: ClinicalHistory): Allergies {
  return { allergens: ALLERGENS.filter((allergen) => allergens.includes(allergen)), freeText: allergies };
}

/** Returns the allergies of the version in force. `evaluations` is newest first, as the list route returns it. */
export function getCurrentAllergies(evaluations: readonly EvaluationAnswers[]): Allergies {
  return getAllergies(evaluations[0]?.clinicalHistory ?? {});
}

/** Returns `null` when nothing is recorded, which does not mean that the patient has no allergy. */
export function describeAllergies({ allergens, freeText }: Allergies, language: Language): string | null {
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen][language]).join(', ');
  return [names, freeText].filter(Boolean).join(' · ') || null;
}
