import { evaluationRoutes } from '@mesura/domain/evaluations';

export const VALID_EVALUATION = {
  date: '2024-03-01',
  habits: { mealsPerDay: 3, waterLitres: 1.5, sleepHours: 7, activityLevel: 'lowActive' },
  clinicalHistory: { conditions: 'Hypothyroidism', allergies: 'Kiwi', allergens: ['peanut'] },
};

export function addEvaluation(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(evaluationRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_EVALUATION, ...overrides },
  });
}
