import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeAllergies, getCurrentAllergies, listChangedAnswers, mergeAnswers } from '.';

function createAnswers(overrides) {
  return { habits: {}, clinicalHistory: {}, ...overrides };
}

test('a patient without an evaluation has no description of allergies', () => {
  expect(describeAllergies(getCurrentAllergies([]), 'en')).toBeNull();
});

test('allergies are described as the checklist, then the free text', () => {
  const answers = createAnswers({ clinicalHistory: { allergens: ['milk', 'peanut'], allergies: 'Kiwi' } });
  expect(describeAllergies(getCurrentAllergies([answers]), 'es')).toBe('Cacahuete, Leche · Kiwi');
});

test('only the answers that differ are listed as changed', () => {
  const previous = createAnswers({ habits: { mealsPerDay: 3, waterLitres: 1.25, notes: null } });
  const current = createAnswers({ habits: { mealsPerDay: 3, waterLitres: 0 } });
  expect(listChangedAnswers(previous, current, 'en')).toEqual([
    { label: 'Water a day', previousValue: '1.25 L', value: '0 L' },
  ]);
});

test('an unticked allergen is listed as changed', () => {
  const previous = createAnswers({ clinicalHistory: { allergens: ['peanut'] } });
  expect(listChangedAnswers(previous, createAnswers(), 'en')).toEqual([
    { label: 'Allergies', previousValue: 'Peanut', value: null },
  ]);
});

test('a merge takes the newest answer of each habit that is not blank', () => {
  const older = createAnswers({ habits: { mealsPerDay: 3, sleepHours: 7 } });
  const newer = createAnswers({ habits: { mealsPerDay: 5, sleepHours: null } });
  expect(mergeAnswers(older, newer).habits).toMatchObject({ mealsPerDay: 5, sleepHours: 7 });
});

function mergeAllergyTexts(...texts) {
  return mergeAnswers(...texts.map((allergies) => createAnswers({ clinicalHistory: { allergies } }))).clinicalHistory
    .allergies;
}

test('a merge does not repeat a line that both evaluations have', () => {
  expect(mergeAllergyTexts('Kiwi', 'kiwi\nLatex')).toBe('Kiwi\nLatex');
});

test('a merge loses no line of either evaluation', () => {
  const lines = fc.array(fc.stringMatching(/^[a-c]{1,3}$/), { minLength: 1 });
  fc.assert(
    fc.property(lines, lines, (older, newer) => {
      const merged = mergeAllergyTexts(older.join('\n'), newer.join('\n'));
      expect(new Set(merged.split('\n'))).toEqual(new Set([...older, ...newer]));
    }),
  );
});
