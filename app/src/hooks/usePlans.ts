import { planDraftRoutes, planRoutes, type Publication } from '@mesura/domain/plans';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useCurrentPlan(patientId: string) {
  return useApiQuery(planRoutes.getCurrent, { params: { id: patientId } }, { select: ({ plan }) => plan });
}

export function usePlanVersions(patientId: string) {
  return useApiQuery(planRoutes.listVersions, { params: { id: patientId } }, { select: selectItems });
}

export function useHasPlanDraft(patientId: string): boolean {
  return Boolean(useApiQuery(planDraftRoutes.get, { params: { id: patientId } }).data?.draft);
}

export function usePublishPlan(patientId: string) {
  return useApiMutation((api, body: Publication) => api.call(planRoutes.publish, { params: { id: patientId }, body }));
}

export function useDiscardPlanDraft(patientId: string) {
  return useApiMutation((api, revision: string) =>
    api.call(planDraftRoutes.discard, { params: { id: patientId, revision } }),
  );
}
