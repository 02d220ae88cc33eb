import { recommendationRoutes } from '@mesura/domain/recommendations';
import { RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { addRecommendation, VALID_RECOMMENDATION } from './addRecommendation';

async function createRecommendationParams({ nutritionist, params }) {
  const recommendation = await addRecommendation(nutritionist, params.id);
  return { ...params, recommendationId: recommendation.id };
}

export const routeExamples = [
  { route: recommendationRoutes.list, allowed: RECORD_READERS },
  { route: recommendationRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_RECOMMENDATION }) },
  {
    route: recommendationRoutes.update,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({
      params: await createRecommendationParams(scenario),
      body: VALID_RECOMMENDATION,
    }),
  },
  {
    route: recommendationRoutes.delete,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createRecommendationParams(scenario) }),
  },
];
