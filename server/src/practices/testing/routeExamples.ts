import { practiceRoutes } from '@mesura/domain/practices';
import { NUTRITIONISTS } from '../../http/testing/callers';

export const routeExamples = [
  { route: practiceRoutes.update, allowed: NUTRITIONISTS, createInput: () => ({ body: { slotMinutes: 20 } }) },
  { route: practiceRoutes.listTimeZones, allowed: NUTRITIONISTS },
];
