import { goalRoutes } from '@mesura/domain/goals';

export const VALID_GOAL = { metric: 'weightKg', startValue: 80, targetValue: 70 };

export function addGoal(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(goalRoutes.create, { params: { id: patientId }, body: { ...VALID_GOAL, ...overrides } });
}
