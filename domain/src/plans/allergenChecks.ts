import * as z from 'zod';
import { type Allergen, ALLERGEN_NAMES } from '../allergens';
import type { Allergies } from '../evaluations';
import type { Language } from '../language';
import { attachMessage } from '../validation';
import type { PlanContent, PlanFood } from './schemas';

export interface AllergenFlag {
  food: PlanFood;
  /** `unchecked`: the patient has an allergy, and the food or one of its ingredients has no allergen data. */
  kind: 'conflict' | 'unchecked';
  /** The patient's allergens that the food carries. */
  allergens: Allergen[];
}

const FLAG_TEXTS = {
  conflict: { en: 'Contains', es: 'Contiene' },
  unchecked: { en: 'Allergens unchecked', es: 'Alérgenos sin comprobar' },
};

export const UNCONFIRMED_ALLERGENS_MESSAGE = {
  en: "Confirm or remove each food that contains one of the patient's allergens.",
  es: 'Confirma o quita cada alimento que contiene un alérgeno del paciente.',
};

function lacksAllergenData({ allergens, recipe }: PlanFood): boolean {
  return allergens === null || Boolean(recipe?.ingredients.some(({ food }) => food.allergens === null));
}

export function findAllergenFlag(food: PlanFood, allergies: Allergies): AllergenFlag | undefined {
  const allergens = allergies.allergens.filter((allergen) => food.allergens?.includes(allergen));
  if (allergens.length > 0) {
    return { food, kind: 'conflict', allergens };
  }
  const hasAllergy = allergies.allergens.length > 0 || allergies.freeText !== null;
  return hasAllergy && lacksAllergenData(food) ? { food, kind: 'unchecked', allergens } : undefined;
}

/** Lists each flagged food of the menus once. Swaps are not listed, because a flagged swap is never shown. */
export function listAllergenFlags({ menus }: PlanContent, allergies: Allergies): AllergenFlag[] {
  const flags = menus.flatMap(({ items }) => items).flatMap(({ food }) => findAllergenFlag(food, allergies) ?? []);
  return [...new Map(flags.map((flag) => [`${flag.kind}:${flag.food.id}`, flag])).values()];
}

export function areConflictsConfirmed(content: PlanContent, allergies: Allergies, confirmedFoodIds: string[]): boolean {
  return listAllergenFlags(content, allergies).every(
    ({ kind, food }) => kind !== 'conflict' || confirmedFoodIds.includes(food.id),
  );
}

export function createConfirmationSchema(content: PlanContent, allergies: Allergies) {
  return z
    .object({ confirmedFoodIds: z.array(z.string()) })
    .refine(
      ({ confirmedFoodIds }) => areConflictsConfirmed(content, allergies, confirmedFoodIds),
      attachMessage(UNCONFIRMED_ALLERGENS_MESSAGE),
    );
}

export function describeAllergenFlag({ kind, allergens }: AllergenFlag, language: Language): string {
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen][language].toLowerCase());
  return `${FLAG_TEXTS[kind][language]} ${names.join(', ')}`.trim();
}

/** Returns what `current` adds to `reviewed`, or `null` when it adds nothing. Any change to the free text counts. */
export function findNewAllergies(current: Allergies, reviewed: Allergies): Allergies | null {
  const allergens = current.allergens.filter((allergen) => !reviewed.allergens.includes(allergen));
  const freeText = current.freeText === reviewed.freeText ? null : current.freeText;
  return allergens.length > 0 || freeText !== null ? { allergens, freeText } : null;
}

/** Returns the new allergies if they flag a food of the plan. New free text always does: no rule can clear it. */
export function findAllergyAlert(content: PlanContent, current: Allergies, reviewed: Allergies): Allergies | null {
  const newAllergies = findNewAllergies(current, reviewed);
  const isRelevant =
    newAllergies && (newAllergies.freeText !== null || listAllergenFlags(content, newAllergies).length > 0);
  return isRelevant ? newAllergies : null;
}
