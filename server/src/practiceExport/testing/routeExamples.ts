import { reportRoutes } from '@mesura/domain/reports';
import { NUTRITIONISTS } from '../../http/testing/callers';

export const routeExamples = [
  {
    route: reportRoutes.exportPractice,
    allowed: NUTRITIONISTS,
    createInput: () => ({ query: { language: 'es', separator: 'semicolon' } }),
  },
];
