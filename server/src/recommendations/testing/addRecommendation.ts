import { recommendationRoutes } from '@mesura/domain/recommendations';

export const VALID_RECOMMENDATION = { title: 'Protein at breakfast', body: 'Add an egg or a plain yogurt.' };

export function addRecommendation(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(recommendationRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_RECOMMENDATION, ...overrides },
  });
}
