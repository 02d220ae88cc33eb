import { attentionRoutes } from '@mesura/domain/attention';
import { NUTRITIONISTS, RECORD_PRACTICE, RECORD_WRITERS } from '../../http/testing/callers';

const createSnoozeInput = () => ({ body: { kind: 'noNextVisit' } });

export const routeExamples = [
  { route: attentionRoutes.list, allowed: NUTRITIONISTS },
  { route: attentionRoutes.get, allowed: RECORD_PRACTICE },
  { route: attentionRoutes.snooze, allowed: RECORD_WRITERS, createInput: createSnoozeInput },
  { route: attentionRoutes.unsnooze, allowed: RECORD_WRITERS, createInput: createSnoozeInput },
  { route: attentionRoutes.archive, allowed: RECORD_WRITERS },
  { route: attentionRoutes.restore, allowed: RECORD_WRITERS },
];
