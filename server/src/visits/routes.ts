import { diaryCommentRoutes, visitNoteRoutes, visitRoutes } from '@mesura/domain/visits';
import { recordAuditEntry } from '../audit/auditEntries';
import { implementRoute } from '../http/endpoint';
import { assertNoFutureDate } from '../practices/queries';
import { assertAuthor } from './authorship';
import { addDiaryComment, deleteDiaryComment, getDiaryComment, listDiaryComments } from './diaryComments';
import { finishVisit } from './finishVisit';
import { getBrief } from './getBrief';
import { deleteVisitNote, getVisitNote, insertVisitNote, listVisitNotes, updateVisitNote } from './visitNotes';

export const visitEndpoints = [
  implementRoute(visitRoutes.getBrief, ({ db, caller, params, now }) => getBrief(db, caller.userId, params.id, now)),

  implementRoute(visitRoutes.finish, ({ db, caller, patient, params, body, now }) =>
    finishVisit(db, patient, { ...body, appointmentId: params.appointmentId }, { author: caller, now }),
  ),

  implementRoute(visitNoteRoutes.list, async ({ db, params }) => ({ items: await listVisitNotes(db, params.id) })),

  implementRoute(visitNoteRoutes.create, async ({ db, caller, patient, body, now }) => {
    await assertNoFutureDate(db, caller.userId, { date: body.date }, now);
    return insertVisitNote(db, patient.id, caller, body);
  }),

  implementRoute(visitNoteRoutes.update, async ({ db, caller, patient, params, body, now }) => {
    const previous = await getVisitNote(db, patient.id, params.noteId);
    assertAuthor(caller, previous);
    await assertNoFutureDate(db, caller.userId, { date: body.date }, now);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'visitNoteCorrected',
      details: { previous },
      at: now,
    });
    return updateVisitNote(db, previous.id, body, now);
  }),

  implementRoute(visitNoteRoutes.delete, async ({ db, caller, patient, params, now }) => {
    const previous = await getVisitNote(db, patient.id, params.noteId);
    assertAuthor(caller, previous);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'visitNoteRemoved',
      details: { previous },
      at: now,
    });
    await deleteVisitNote(db, previous.id);
  }),

  implementRoute(diaryCommentRoutes.list, async ({ db, params }) => ({
    items: await listDiaryComments(db, params.id),
  })),

  implementRoute(diaryCommentRoutes.create, ({ db, caller, patient, body, now }) =>
    addDiaryComment(db, patient, body, { author: caller, now }),
  ),

  implementRoute(diaryCommentRoutes.delete, async ({ db, caller, patient, params, now }) => {
    const previous = await getDiaryComment(db, patient.id, params.commentId);
    assertAuthor(caller, previous);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'diaryCommentRemoved',
      details: { previous },
      at: now,
    });
    await deleteDiaryComment(db, previous);
  }),
];
