import type { MealPlan } from '@mesura/domain/plans';
import { SECTION_NAMES } from '@mesura/domain/reports';
import { type PdfOptions, renderPdf } from '../pdf';
import { drawPlan } from './drawPlan';
import { drawShoppingList } from './drawShoppingList';

export function renderPlanPdf({
  plan,
  ...options
}: Omit<PdfOptions, 'title'> & { plan: MealPlan }): Promise<Uint8Array> {
  return renderPdf({ ...options, title: SECTION_NAMES.plan[options.language] }, (pdf) => {
    drawPlan(pdf, plan);
    drawShoppingList(pdf, plan.content);
  });
}
