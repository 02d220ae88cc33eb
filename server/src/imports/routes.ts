import { importRoutes } from '@mesura/domain/imports';
import { implementRoute, type RouteContext } from '../http/endpoint';
import { ApiError } from '../http/errors';
import { getPracticeDate } from '../practices/queries';
import type { ParsedFile } from './parsedFile';
import { planImport } from './planImport';
import { getProgress } from './progress';
import { getPatientRecord } from './queries';
import { saveImport } from './saveImport';

type UploadContext = RouteContext<typeof importRoutes.preview>;

async function parseUpload({ db, taskPool, caller, query, body, language, now }: UploadContext): Promise<ParsedFile> {
  if (query.patientId) {
    // Refuses someone else's record before any error about the file.
    await getPatientRecord(db, caller, query.patientId);
  }
  const result = await taskPool.run('parseImportFile', {
    bytes: body,
    options: query,
    nutritionistId: caller.userId,
    today: await getPracticeDate(db, caller.userId, now),
    language,
  });
  if ('refusal' in result) {
    throw new ApiError(result.refusal);
  }
  return result;
}

export const importEndpoints = [
  implementRoute(importRoutes.preview, async (context) => {
    const { db, caller, query } = context;
    const { summary } = await planImport(db, caller, await parseUpload(context), query);
    return summary;
  }),

  implementRoute(importRoutes.create, async (context) => {
    const { db, caller, query, now } = context;
    const file = await parseUpload(context);
    return db.transaction().execute((transaction) => saveImport(transaction, caller, file, query, now));
  }),

  implementRoute(importRoutes.getProgress, async ({ db, caller }) => ({
    progress: await getProgress(db, caller.userId),
  })),
];
