import { attentionRoutes, SNOOZE_DAYS } from '@mesura/domain/attention';
import { addCalendarDays } from '@mesura/domain/dates';
import { implementRoute } from '../http/endpoint';
import { getPracticeDate } from '../practices/queries';
import { getPatientAttention, listPracticeAttention } from './evaluateAttention';
import { archivePatient, deleteSnooze, restorePatient, upsertSnooze } from './queries';

export const attentionEndpoints = [
  implementRoute(attentionRoutes.list, async ({ db, caller, now }) => ({
    items: await listPracticeAttention(db, caller.userId, now),
  })),

  implementRoute(attentionRoutes.get, ({ db, caller, params, now }) =>
    getPatientAttention(db, caller.userId, params.id, now),
  ),

  implementRoute(attentionRoutes.snooze, async ({ db, caller, patient, body, now }) => {
    const today = await getPracticeDate(db, caller.userId, now);
    await upsertSnooze(db, patient.id, body.kind, addCalendarDays(today, SNOOZE_DAYS));
  }),

  implementRoute(attentionRoutes.unsnooze, ({ db, patient, body }) => deleteSnooze(db, patient.id, body.kind)),

  implementRoute(attentionRoutes.archive, ({ db, patient, now }) => archivePatient(db, patient.id, now)),

  implementRoute(attentionRoutes.restore, ({ db, patient }) => restorePatient(db, patient.id)),
];
