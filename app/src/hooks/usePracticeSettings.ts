import { practiceRoutes, type PracticeSettings } from '@mesura/domain/practices';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useUpdatePractice() {
  return useApiMutation((api, body: Partial<PracticeSettings>) => api.call(practiceRoutes.update, { body }));
}

export function useTimeZones() {
  return useApiQuery(practiceRoutes.listTimeZones, {}, { select: selectItems });
}
