import { calculateAverageKcal, type PlanContent, type TemplateSummary } from '@mesura/domain/plans';
import { assertStored } from '../db/assertStored';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';

const SUMMARY_COLUMNS = ['id', 'name', 'menuCount', 'averageKcal'] as const;

function selectTemplates(db: Database, nutritionistId: string) {
  return db.selectFrom('planTemplates').select(SUMMARY_COLUMNS).where('nutritionistId', '=', nutritionistId);
}

export function listTemplates(db: Database, nutritionistId: string): Promise<TemplateSummary[]> {
  return selectTemplates(db, nutritionistId).orderBy('name').execute();
}

export function getTemplate(
  db: Database,
  nutritionistId: string,
  templateId: string,
): Promise<TemplateSummary & { content: PlanContent }> {
  return selectTemplates(db, nutritionistId)
    .select('content')
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

export async function insertTemplate(
  db: Database,
  nutritionistId: string,
  { content, ...details }: { id?: string; name: string; content: PlanContent },
): Promise<TemplateSummary> {
  const { content: storedContent, ...summary } = await db
    .insertInto('planTemplates')
    .values({
      ...details,
      nutritionistId,
      menuCount: content.menus.length,
      averageKcal: Math.round(calculateAverageKcal(content)),
      content: JSON.stringify(content),
    })
    .onConflict(keepExistingRow('planTemplates', 'nutritionistId'))
    .returning([...SUMMARY_COLUMNS, 'content'])
    .executeTakeFirstOrThrow(createIdConflictError);
  assertStored({ name: summary.name, content: storedContent }, { name: details.name, content });
  return summary;
}

export async function deleteTemplate(db: Database, nutritionistId: string, templateId: string): Promise<void> {
  await db
    .deleteFrom('planTemplates')
    .where('nutritionistId', '=', nutritionistId)
    .where('id', '=', templateId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}
