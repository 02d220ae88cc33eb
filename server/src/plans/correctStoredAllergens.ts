import {
  type AllergenCorrection,
  correctAllergens,
  correctIngredients,
  revokeAllergyReview,
} from '@mesura/domain/plans';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';

function containsFood(column: 'content' | 'definition', foodId: string) {
  return sql<boolean>`strpos(${sql.ref(column)}::text, ${foodId}) > 0`;
}

function selectPatientIds(db: DatabaseTransaction, nutritionistId: string) {
  return db.selectFrom('patients').select('id').where('nutritionistId', '=', nutritionistId);
}

async function correctPlans(db: DatabaseTransaction, nutritionistId: string, correction: AllergenCorrection) {
  const plans = await db
    .selectFrom('mealPlans')
    .select(['id', 'content', 'reviewedAllergies'])
    .where('patientId', 'in', selectPatientIds(db, nutritionistId))
    .where(containsFood('content', correction.id))
    .forUpdate()
    .execute();
  for (const plan of plans) {
    const content = correctAllergens(plan.content, [correction]);
    const reviewedAllergies = revokeAllergyReview(plan.reviewedAllergies, plan.content, content);
    await db
      .updateTable('mealPlans')
      .set({ content: JSON.stringify(content), reviewedAllergies: JSON.stringify(reviewedAllergies) })
      .where('id', '=', plan.id)
      .execute();
  }
}

/** The revision stays, because an open editor applies the same correction and must not get a conflict. */
async function correctDrafts(db: DatabaseTransaction, nutritionistId: string, correction: AllergenCorrection) {
  const drafts = await db
    .selectFrom('planDrafts')
    .select(['patientId', 'content'])
    .where('patientId', 'in', selectPatientIds(db, nutritionistId))
    .where(containsFood('content', correction.id))
    .forUpdate()
    .execute();
  for (const draft of drafts) {
    const content = JSON.stringify(correctAllergens(draft.content, [correction]));
    await db.updateTable('planDrafts').set({ content }).where('patientId', '=', draft.patientId).execute();
  }
}

async function correctTemplates(db: DatabaseTransaction, nutritionistId: string, correction: AllergenCorrection) {
  const templates = await db
    .selectFrom('planTemplates')
    .select(['id', 'content'])
    .where('nutritionistId', '=', nutritionistId)
    .where(containsFood('content', correction.id))
    .forUpdate()
    .execute();
  for (const template of templates) {
    const content = JSON.stringify(correctAllergens(template.content, [correction]));
    await db.updateTable('planTemplates').set({ content }).where('id', '=', template.id).execute();
  }
}

/** A recipe falls back to its own copy of a product once the product is deleted. */
async function correctRecipes(db: DatabaseTransaction, nutritionistId: string, correction: AllergenCorrection) {
  const foods = await db
    .selectFrom('ownFoods')
    .select(['id', 'definition'])
    .where('nutritionistId', '=', nutritionistId)
    .where(containsFood('definition', correction.id))
    .forUpdate()
    .execute();
  for (const { id, definition } of foods) {
    if (definition.kind === 'recipe') {
      const recipe = { ...definition, ingredients: correctIngredients(definition.ingredients, [correction]) };
      await db
        .updateTable('ownFoods')
        .set({ definition: JSON.stringify(recipe) })
        .where('id', '=', id)
        .execute();
    }
  }
}

/** Applies `correction` to the published plans, drafts, templates and recipes that the practice holds. */
export async function correctStoredAllergens(
  db: DatabaseTransaction,
  nutritionistId: string,
  correction: AllergenCorrection,
): Promise<void> {
  await correctPlans(db, nutritionistId, correction);
  await correctDrafts(db, nutritionistId, correction);
  await correctTemplates(db, nutritionistId, correction);
  await correctRecipes(db, nutritionistId, correction);
}
