import { systemRoutes } from '@mesura/domain/contract';
import { EVERYONE } from './callers';

export const routeExamples = [
  { route: systemRoutes.getHealth, allowed: EVERYONE },
  { route: systemRoutes.getOpenApi, allowed: EVERYONE },
];
