import { diaryRoutes, targetRoutes } from '@mesura/domain/diary';
import { assertStored } from '../db/assertStored';
import { implementRoute } from '../http/endpoint';
import { getPracticeDate } from '../practices/queries';
import { listDiaryEntries, listRecentEntries } from './queries';
import { syncDiary } from './syncDiary';
import { cancelTarget, insertTarget, listTargets } from './targets';

export const diaryEndpoints = [
  implementRoute(diaryRoutes.list, async ({ db, params, query }) => ({
    items: await listDiaryEntries(db, params.id, query),
  })),

  implementRoute(diaryRoutes.listRecent, async ({ db, params }) => ({ items: await listRecentEntries(db, params.id) })),

  implementRoute(diaryRoutes.sync, async ({ db, caller, body }) => ({
    results: await syncDiary(db, caller, body.entries),
  })),

  implementRoute(targetRoutes.list, async ({ db, params }) => ({ items: await listTargets(db, params.id) })),

  implementRoute(targetRoutes.create, async ({ db, caller, patient, body }) => {
    const target = await insertTarget(db, patient.id, { ...body, setBy: caller.userId });
    assertStored(target, body);
    return target;
  }),

  implementRoute(targetRoutes.cancel, async ({ db, caller, patient, params, now }) =>
    cancelTarget(db, patient.id, params.targetId, await getPracticeDate(db, caller.userId, now)),
  ),
];
