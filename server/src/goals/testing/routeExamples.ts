import { goalRoutes } from '@mesura/domain/goals';
import { RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { addGoal, VALID_GOAL } from './addGoal';

const body = { ...VALID_GOAL, deadline: '2030-01-01' };

export const routeExamples = [
  { route: goalRoutes.list, allowed: RECORD_READERS },
  { route: goalRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body }) },
  {
    route: goalRoutes.update,
    allowed: RECORD_WRITERS,
    createInput: async ({ nutritionist, params }) => ({
      params: { ...params, goalId: (await addGoal(nutritionist, params.id)).id },
      body: { ...body, status: 'dropped' },
    }),
  },
];
