import type { Language, LocalizedText } from '../language';
import { formatShortNumber, type NumberRange } from '../numbers';
import { describeAllergies, getAllergies } from './allergies';
import {
  ACTIVITY_LEVEL_NAMES,
  ALCOHOL_FREQUENCY_NAMES,
  CLINICAL_HISTORY_NAMES,
  HABIT_NAMES,
  SMOKING_STATUS_NAMES,
} from './answerNames';
import { type EvaluationAnswers, HABIT_RANGES } from './schemas';

export interface DescribedAnswer {
  label: string;
  /** `null` for a blank answer, which reads "Not recorded". */
  value: string | null;
}

export interface ChangedAnswer extends DescribedAnswer {
  previousValue: string | null;
}

/** Returns every question with its answer as display text, by section and in form order. */
export function describeAnswers(
  { habits, clinicalHistory }: EvaluationAnswers,
  language: Language,
): Record<keyof EvaluationAnswers, DescribedAnswer[]> {
  function describeText(name: LocalizedText, value: string | null = null): DescribedAnswer {
    return { label: name[language], value };
  }

  function describeQuantity(habit: keyof typeof HABIT_RANGES): DescribedAnswer {
    const quantity = habits[habit] ?? null;
    const { unit = '' }: NumberRange = HABIT_RANGES[habit];
    const value = quantity === null ? null : `${formatShortNumber(quantity, language, 2)} ${unit}`.trim();
    return describeText(HABIT_NAMES[habit], value);
  }

  const { activityLevel, alcohol, smoking } = habits;
  return {
    habits: [
      describeQuantity('mealsPerDay'),
      describeQuantity('waterLitres'),
      describeQuantity('sleepHours'),
      describeText(HABIT_NAMES.activityLevel, activityLevel && ACTIVITY_LEVEL_NAMES[activityLevel][language]),
      describeText(HABIT_NAMES.alcohol, alcohol && ALCOHOL_FREQUENCY_NAMES[alcohol][language]),
      describeText(HABIT_NAMES.smoking, smoking && SMOKING_STATUS_NAMES[smoking][language]),
      describeText(HABIT_NAMES.notes, habits.notes),
    ],
    clinicalHistory: [
      describeText(CLINICAL_HISTORY_NAMES.conditions, clinicalHistory.conditions),
      describeText(CLINICAL_HISTORY_NAMES.medications, clinicalHistory.medications),
      describeText(CLINICAL_HISTORY_NAMES.allergies, describeAllergies(getAllergies(clinicalHistory), language)),
      describeText(CLINICAL_HISTORY_NAMES.notes, clinicalHistory.notes),
    ],
  };
}

export function listChangedAnswers(
  previous: EvaluationAnswers,
  current: EvaluationAnswers,
  language: Language,
): ChangedAnswer[] {
  const listAnswers = (answers: EvaluationAnswers) => Object.values(describeAnswers(answers, language)).flat();
  const previousAnswers = listAnswers(previous);
  return listAnswers(current)
    .map((answer, index) => ({ ...answer, previousValue: previousAnswers[index]?.value ?? null }))
    .filter(({ value, previousValue }) => value !== previousValue);
}
