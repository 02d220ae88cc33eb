import { evaluationRoutes } from '@mesura/domain/evaluations';
import { RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { VALID_EVALUATION } from './addEvaluation';

export const routeExamples = [
  { route: evaluationRoutes.list, allowed: RECORD_READERS },
  { route: evaluationRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_EVALUATION }) },
];
