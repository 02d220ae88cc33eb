import type { OwnFood } from '@mesura/domain/plans';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError, NO_ACCESS } from '../http/errors';

export function listOwnFoods(db: Database, nutritionistId: string): Promise<OwnFood[]> {
  return db
    .selectFrom('ownFoods')
    .select(['id', 'definition'])
    .where('nutritionistId', '=', nutritionistId)
    .orderBy(sql`definition ->> 'name'`)
    .execute();
}

export function saveOwnFood(db: Database, nutritionistId: string, food: OwnFood): Promise<OwnFood> {
  const definition = JSON.stringify(food.definition);
  return db
    .insertInto('ownFoods')
    .values({ id: food.id, nutritionistId, definition })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ definition }).where('ownFoods.nutritionistId', '=', nutritionistId),
    )
    .returning(['id', 'definition'])
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

export async function deleteOwnFood(db: Database, nutritionistId: string, foodId: string): Promise<void> {
  await db
    .deleteFrom('ownFoods')
    .where('nutritionistId', '=', nutritionistId)
    .where('id', '=', foodId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}
