import { type GoalChanges, type GoalInput, goalRoutes } from '@mesura/domain/goals';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useGoals(patientId: string) {
  return useApiQuery(goalRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useCreateGoal(patientId: string) {
  return useApiMutation((api, body: GoalInput & { id: string }) =>
    api.call(goalRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useUpdateGoal(patientId: string) {
  return useApiMutation((api, { id: goalId, ...body }: GoalChanges & { id: string }) =>
    api.call(goalRoutes.update, { params: { id: patientId, goalId }, body }),
  );
}
