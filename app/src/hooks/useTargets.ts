import { type TargetInput, targetRoutes } from '@mesura/domain/diary';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useTargets(patientId: string) {
  return useApiQuery(targetRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useSetTarget(patientId: string) {
  return useApiMutation((api, body: TargetInput & { id: string }) =>
    api.call(targetRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useCancelTarget(patientId: string) {
  return useApiMutation((api, targetId: string) =>
    api.call(targetRoutes.cancel, { params: { id: patientId, targetId } }),
  );
}
