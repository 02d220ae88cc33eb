import { type GoalInput, goalInputSchema, goalRoutes, isGainGoal } from '@mesura/domain/goals';
import { validateInput } from '@mesura/domain/validation';
import { recordAuditEntry } from '../audit/auditEntries';
import { assertStored } from '../db/assertStored';
import { implementRoute } from '../http/endpoint';
import { ApiError, VALIDATION_FAILED } from '../http/errors';
import { getPracticeDate } from '../practices/queries';
import { getGoal, insertGoal, listGoals, restartGoal, updateGoal } from './queries';

function hasSameTarget(left: GoalInput, right: GoalInput): boolean {
  return (
    left.metric === right.metric && left.targetValue === right.targetValue && isGainGoal(left) === isGainGoal(right)
  );
}

export const goalEndpoints = [
  implementRoute(goalRoutes.list, async ({ db, params }) => ({ items: await listGoals(db, params.id) })),

  implementRoute(goalRoutes.create, async ({ db, caller, patient, body, now }) => {
    const goal = await insertGoal(db, patient.id, {
      ...body,
      startDate: await getPracticeDate(db, caller.userId, now),
      createdAt: now,
    });
    assertStored(goal, body);
    return goal;
  }),

  implementRoute(goalRoutes.update, async ({ db, caller, patient, params, body, language, now }) => {
    const previous = await getGoal(db, patient.id, params.goalId);
    const edited = validateInput(goalInputSchema, { ...previous, ...body }, language);
    if (!edited.success) {
      throw new ApiError(VALIDATION_FAILED, edited.fields);
    }
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'goalCorrected',
      details: { previous },
      at: now,
    });
    const droppedAt = body.status === 'dropped' ? now : null;
    await updateGoal(db, previous.id, body.status ? { ...edited.data, droppedAt } : edited.data);
    if (!hasSameTarget(previous, edited.data)) {
      await restartGoal(db, previous.id, await getPracticeDate(db, caller.userId, now));
    }
    return getGoal(db, patient.id, previous.id);
  }),
];
