import { type EvaluationInput, evaluationRoutes } from '@mesura/domain/evaluations';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useEvaluations(patientId: string) {
  return useApiQuery(evaluationRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useCreateEvaluation(patientId: string) {
  return useApiMutation((api, body: EvaluationInput & { id: string }) =>
    api.call(evaluationRoutes.create, { params: { id: patientId }, body }),
  );
}
