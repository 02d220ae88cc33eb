import type { MealPlan } from '@mesura/domain/plans';
import { type PdfOptions, renderPdf } from '../pdf';
import { drawPlan } from './drawPlan';
import { drawShoppingList } from './drawShoppingList';

const TITLE = { en: 'Meal plan', es: 'Plan de comidas' };

export function renderPlanPdf({
  plan,
  ...options
}: Omit<PdfOptions, 'title'> & { plan: MealPlan }): Promise<Uint8Array> {
  return renderPdf({ ...options, title: TITLE[options.language] }, (pdf) => {
    drawPlan(pdf, plan);
    drawShoppingList(pdf, plan.content);
  });
}
