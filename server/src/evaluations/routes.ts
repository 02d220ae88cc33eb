import { evaluationRoutes } from '@mesura/domain/evaluations';
import { assertStored } from '../db/assertStored';
import { implementRoute } from '../http/endpoint';
import { assertNoFutureDate } from '../practices/queries';
import { findEvaluationInForce, insertEvaluation, listEvaluations } from './queries';

export const evaluationEndpoints = [
  implementRoute(evaluationRoutes.list, async ({ db, params }) => ({ items: await listEvaluations(db, params.id) })),

  implementRoute(evaluationRoutes.create, async ({ db, caller, patient, body, now }) => {
    await assertNoFutureDate(db, caller.userId, { date: body.date }, now);
    const previous = await findEvaluationInForce(db, patient.id, body.date);
    const evaluation = await insertEvaluation(db, {
      ...body,
      habits: { ...previous?.habits, ...body.habits },
      clinicalHistory: { ...previous?.clinicalHistory, ...body.clinicalHistory },
      patientId: patient.id,
      authorId: caller.userId,
      authorName: caller.name,
      isTransferMerge: false,
      createdAt: now,
    });
    assertStored(evaluation, { date: body.date });
    assertStored(evaluation.habits, body.habits ?? {});
    assertStored(evaluation.clinicalHistory, body.clinicalHistory ?? {});
    return evaluation;
  }),
];
