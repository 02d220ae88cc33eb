import type { EvaluationAnswers } from './schemas';

type AnswerText = string | null | undefined;

/** Appends the lines of `newer` that `older` lacks. */
function joinTexts(older: AnswerText, newer: AnswerText): string | null {
  const normalizeLine = (line: string) => line.trim().toLowerCase();
  const olderLines = older?.split('\n') ?? [];
  const knownLines = new Set(olderLines.map(normalizeLine));
  const addedLines = newer?.split('\n').filter((line) => !knownLines.has(normalizeLine(line))) ?? [];
  return [...olderLines, ...addedLines].join('\n') || null;
}

/** Joins the allergens and every text of two evaluations. Any other habit takes its newest non-blank answer. */
export function mergeAnswers(older: EvaluationAnswers, newer: EvaluationAnswers): EvaluationAnswers {
  const newerHabits = Object.entries(newer.habits).filter(([, answer]) => answer !== null && answer !== undefined);
  const olderHistory = older.clinicalHistory;
  const newerHistory = newer.clinicalHistory;
  return {
    habits: {
      ...older.habits,
      ...Object.fromEntries(newerHabits),
      notes: joinTexts(older.habits.notes, newer.habits.notes),
    },
    clinicalHistory: {
      conditions: joinTexts(olderHistory.conditions, newerHistory.conditions),
      medications: joinTexts(olderHistory.medications, newerHistory.medications),
      allergies: joinTexts(olderHistory.allergies, newerHistory.allergies),
      allergens: [...new Set([olderHistory, newerHistory].flatMap(({ allergens = [] }) => allergens))],
      notes: joinTexts(olderHistory.notes, newerHistory.notes),
    },
  };
}
