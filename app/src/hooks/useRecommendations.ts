import { type RecommendationInput, recommendationRoutes } from '@mesura/domain/recommendations';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useRecommendations(patientId: string) {
  return useApiQuery(recommendationRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function usePublishRecommendation(patientId: string) {
  return useApiMutation((api, body: RecommendationInput & { id: string }) =>
    api.call(recommendationRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useCorrectRecommendation(patientId: string) {
  return useApiMutation((api, { id: recommendationId, ...body }: RecommendationInput & { id: string }) =>
    api.call(recommendationRoutes.update, { params: { id: patientId, recommendationId }, body }),
  );
}

export function useWithdrawRecommendation(patientId: string) {
  return useApiMutation((api, recommendationId: string) =>
    api.call(recommendationRoutes.delete, { params: { id: patientId, recommendationId } }),
  );
}
