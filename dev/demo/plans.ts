import { evaluationRoutes, getCurrentAllergies } from '@mesura/domain/evaluations';
import { fitPlan, ownFoodRoutes, planRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import type { Demo } from './demo';
import { MEDITERRANEAN_WEEK, OWN_FOODS, TEMPLATES } from './planMenus';

const ANA_TARGET = { dailyKcal: 1700, proteinG: 105, carbsG: 190, fatG: 57 };

const PUBLICATION_DAY_OFFSET = -14;

export async function seedPlans({ laura, patients, runAtDayOffset }: Demo): Promise<void> {
  for (const { id, definition } of OWN_FOODS) {
    await laura.call(ownFoodRoutes.save, { params: { foodId: id }, body: definition });
  }
  for (const [name, content] of Object.entries(TEMPLATES)) {
    await laura.call(planTemplateRoutes.create, { body: { name, content } });
  }
  const params = { id: patients.ana.patientId };
  const { items: evaluations } = await laura.call(evaluationRoutes.list, { params });
  const body = {
    content: fitPlan(MEDITERRANEAN_WEEK, ANA_TARGET).content,
    reviewedAllergies: getCurrentAllergies(evaluations),
  };
  await runAtDayOffset(PUBLICATION_DAY_OFFSET, () => laura.call(planRoutes.publish, { params, body }));
}
