import { isDeepStrictEqual } from 'node:util';
import type { AllergenCorrection, OwnFood } from '@mesura/domain/plans';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError, NO_ACCESS } from '../http/errors';
import { correctStoredAllergens } from './correctStoredAllergens';

export function listOwnFoods(db: Database, nutritionistId: string): Promise<OwnFood[]> {
  return db
    .selectFrom('ownFoods')
    .select(['id', 'definition'])
    .where('nutritionistId', '=', nutritionistId)
    .orderBy(sql`definition ->> 'name'`)
    .execute();
}

function lockOwnFood(db: Database, foodId: string): Promise<OwnFood | undefined> {
  return db.selectFrom('ownFoods').select(['id', 'definition']).where('id', '=', foodId).forUpdate().executeTakeFirst();
}

function upsertOwnFood(db: Database, nutritionistId: string, food: OwnFood): Promise<OwnFood> {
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

function toAllergenCorrection({ id, definition }: OwnFood): AllergenCorrection | undefined {
  return definition.kind === 'product' ? { id, allergens: definition.allergens } : undefined;
}

export async function listAllergenCorrections(db: Database, nutritionistId: string): Promise<AllergenCorrection[]> {
  return (await listOwnFoods(db, nutritionistId)).flatMap((food) => toAllergenCorrection(food) ?? []);
}

/** A change to the allergens of a product also applies to its stored copies. */
export function saveOwnFood(db: Database, nutritionistId: string, food: OwnFood): Promise<OwnFood> {
  return db.transaction().execute(async (transaction) => {
    const previousFood = await lockOwnFood(transaction, food.id);
    const savedFood = await upsertOwnFood(transaction, nutritionistId, food);
    const correction = toAllergenCorrection(savedFood);
    if (previousFood && correction && !isDeepStrictEqual(correction, toAllergenCorrection(previousFood))) {
      await correctStoredAllergens(transaction, nutritionistId, correction);
    }
    return savedFood;
  });
}

export async function deleteOwnFood(db: Database, nutritionistId: string, foodId: string): Promise<void> {
  await db
    .deleteFrom('ownFoods')
    .where('nutritionistId', '=', nutritionistId)
    .where('id', '=', foodId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}
