import { ownFoodRoutes, planDraftRoutes, planRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import { recordAuditEntry } from '../audit/auditEntries';
import { implementRoute } from '../http/endpoint';
import { ApiError, NO_ACCESS } from '../http/errors';
import { buildFileName } from '../http/fileName';
import { loadLetterhead } from '../pdf/letterhead';
import { deleteDraftRevision, findDraft, saveDraft } from './drafts';
import { deleteOwnFood, listOwnFoods, saveOwnFood } from './ownFoods';
import { findPlan, findPlanInForce, listPlanVersions } from './publishedPlans';
import { publishPlan } from './publishPlan';
import { deleteTemplate, getTemplate, insertTemplate, listTemplates } from './templates';

export const planEndpoints = [
  implementRoute(planRoutes.getCurrent, async ({ db, params }) => ({
    plan: (await findPlanInForce(db, params.id)) ?? null,
  })),

  implementRoute(planRoutes.listVersions, async ({ db, params }) => ({ items: await listPlanVersions(db, params.id) })),

  implementRoute(planRoutes.publish, ({ db, caller, patient, body, now }) =>
    publishPlan(db, patient, body, { author: caller, now }),
  ),

  implementRoute(planRoutes.getPdf, async ({ db, taskPool, caller, params, query, language, now }) => {
    const plan = await findPlan(db, params.id, params.planId);
    if (!plan) {
      throw new ApiError(NO_ACCESS);
    }
    const letterhead = await loadLetterhead(db, params.id, now);
    const content = await taskPool.run('renderPlanPdf', { plan, letterhead, language, ...query });
    await recordAuditEntry(db, { patientId: params.id, actor: caller, action: 'exported', at: now });
    return {
      fileName: buildFileName(['plan', letterhead.patientName, plan.startDate], 'pdf'),
      contentType: 'application/pdf',
      content,
    };
  }),

  implementRoute(planDraftRoutes.get, async ({ db, params }) => ({ draft: (await findDraft(db, params.id)) ?? null })),

  implementRoute(planDraftRoutes.save, ({ db, patient, body, now }) => saveDraft(db, patient.id, body, now)),

  implementRoute(planDraftRoutes.discard, ({ db, patient, params }) =>
    deleteDraftRevision(db, patient.id, params.revision),
  ),

  implementRoute(planTemplateRoutes.list, async ({ db, caller }) => ({
    items: await listTemplates(db, caller.userId),
  })),

  implementRoute(planTemplateRoutes.get, ({ db, caller, params }) => getTemplate(db, caller.userId, params.templateId)),

  implementRoute(planTemplateRoutes.create, ({ db, caller, body }) => insertTemplate(db, caller.userId, body)),

  implementRoute(planTemplateRoutes.delete, ({ db, caller, params }) =>
    deleteTemplate(db, caller.userId, params.templateId),
  ),

  implementRoute(ownFoodRoutes.list, async ({ db, caller }) => ({ items: await listOwnFoods(db, caller.userId) })),

  implementRoute(ownFoodRoutes.save, ({ db, caller, params, body }) =>
    saveOwnFood(db, caller.userId, { id: params.foodId, definition: body }),
  ),

  implementRoute(ownFoodRoutes.delete, ({ db, caller, params }) => deleteOwnFood(db, caller.userId, params.foodId)),
];
