import type { Allergies } from '@mesura/domain/evaluations';
import {
  areConflictsConfirmed,
  correctAllergens,
  findNewAllergies,
  type MealPlan,
  type Publication,
  removeFlaggedSwaps,
  removeUnservedMenus,
} from '@mesura/domain/plans';
import type { Actor } from '../audit/auditEntries';
import { assertStored } from '../db/assertStored';
import type { DatabaseTransaction } from '../db/database';
import { createIdConflictError } from '../db/idempotentInsert';
import { getPatientAllergies } from '../evaluations/queries';
import { ApiError } from '../http/errors';
import { createNotice } from '../notices/createNotice';
import type { LockedPatient } from '../patients/patientAccess';
import { getPracticeDate } from '../practices/queries';
import { deleteDraftRevision } from './drafts';
import { ALLERGENS_UNCONFIRMED, ALLERGIES_UNREVIEWED, PLAN_EMPTY } from './errors';
import { listAllergenCorrections } from './ownFoods';
import { findPlan } from './publishedPlans';

function assertPublishable({ content, reviewedAllergies, confirmedFoodIds }: Publication, allergies: Allergies): void {
  if (content.menus.length === 0) {
    throw new ApiError(PLAN_EMPTY);
  }
  if (findNewAllergies(allergies, reviewedAllergies)) {
    throw new ApiError(ALLERGIES_UNREVIEWED);
  }
  if (!areConflictsConfirmed(content, allergies, confirmedFoodIds)) {
    throw new ApiError(ALLERGENS_UNCONFIRMED);
  }
}

/** A retry with the same `publication.id` returns the stored plan and sends no second notice. */
export async function publishPlan(
  db: DatabaseTransaction,
  patient: LockedPatient,
  publication: Publication,
  { author, now }: { author: Actor; now: Date },
): Promise<MealPlan> {
  const allergies = await getPatientAllergies(db, patient.id);
  // The editor's copy of an own food may predate a correction that was made in another window.
  const correctedContent = correctAllergens(publication.content, await listAllergenCorrections(db, author.userId));
  const content = removeFlaggedSwaps(removeUnservedMenus(correctedContent), allergies);
  const storedPlan = publication.id && (await findPlan(db, patient.id, publication.id));
  if (storedPlan) {
    assertStored(storedPlan, { content });
    return storedPlan;
  }
  assertPublishable({ ...publication, content }, allergies);

  const version = await db
    .insertInto('mealPlans')
    .values({
      id: publication.id,
      patientId: patient.id,
      authorName: author.name,
      startDate: await getPracticeDate(db, author.userId, now),
      publishedAt: now,
      content: JSON.stringify(content),
      reviewedAllergies: JSON.stringify(allergies),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'patientId', 'startDate', 'publishedAt', 'authorName'])
    .executeTakeFirstOrThrow(createIdConflictError);
  if (publication.draftRevision) {
    await deleteDraftRevision(db, patient.id, publication.draftRevision);
  }
  if (patient.userId) {
    await createNotice(db, {
      userId: patient.userId,
      patientId: patient.id,
      content: { kind: 'planPublished', personName: author.name },
      dueAt: now,
    });
  }
  return { ...version, content, allergies, allergyAlert: null };
}
