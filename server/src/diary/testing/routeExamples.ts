import { diaryRoutes, targetRoutes } from '@mesura/domain/diary';
import { PATIENTS, RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { addTarget, buildEntry, VALID_TARGET } from './diaryFixtures';

export const routeExamples = [
  {
    route: diaryRoutes.list,
    allowed: RECORD_READERS,
    createInput: () => ({ query: { from: '2024-03-01', to: '2024-03-07' } }),
  },
  { route: diaryRoutes.listRecent, allowed: ['patient'] },
  { route: diaryRoutes.sync, allowed: PATIENTS, createInput: () => ({ body: { entries: [buildEntry()] } }) },
  { route: targetRoutes.list, allowed: RECORD_READERS },
  { route: targetRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_TARGET }) },
  {
    route: targetRoutes.cancel,
    allowed: RECORD_WRITERS,
    async createInput({ nutritionist, params }) {
      const target = await addTarget(nutritionist, params.id, { startDate: '2099-01-01' });
      return { params: { ...params, targetId: target.id } };
    },
  },
];
