import { type PlanContent, planTemplateRoutes } from '@mesura/domain/plans';
import { useApi } from '../api/ApiProvider';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function usePlanTemplates() {
  return useApiQuery(planTemplateRoutes.list, {}, { select: selectItems });
}

export function useLoadPlanTemplate(): (templateId: string) => Promise<PlanContent> {
  const api = useApi();
  return async (templateId) => (await api.call(planTemplateRoutes.get, { params: { templateId } })).content;
}

export function useCreatePlanTemplate() {
  return useApiMutation((api, body: { id: string; name: string; content: PlanContent }) =>
    api.call(planTemplateRoutes.create, { body }),
  );
}

export function useDeletePlanTemplate() {
  return useApiMutation((api, templateId: string) => api.call(planTemplateRoutes.delete, { params: { templateId } }));
}
