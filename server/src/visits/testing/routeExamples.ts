import { diaryCommentRoutes, visitNoteRoutes, visitRoutes } from '@mesura/domain/visits';
import { bookVisitInHours } from '../../../../dev/api/appointments';
import { RECORD_PRACTICE, RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { addComment, addVisitNote, buildOutcome, VALID_COMMENT, VALID_NOTE } from './visitFixtures';

async function createNoteParams({ nutritionist, params }) {
  const note = await addVisitNote(nutritionist, params.id);
  return { ...params, noteId: note.id };
}

async function createCommentParams({ nutritionist, params }) {
  const comment = await addComment(nutritionist, params.id);
  return { ...params, commentId: comment.id };
}

async function createFinishInput({ nutritionist, params }) {
  const appointment = await bookVisitInHours(nutritionist, params.id, -1);
  return { params: { ...params, appointmentId: appointment.id }, body: buildOutcome() };
}

export const routeExamples = [
  { route: visitRoutes.getBrief, allowed: RECORD_PRACTICE },
  { route: visitRoutes.finish, allowed: RECORD_WRITERS, createInput: createFinishInput },
  { route: visitNoteRoutes.list, allowed: RECORD_PRACTICE },
  { route: visitNoteRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_NOTE }) },
  {
    route: visitNoteRoutes.update,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createNoteParams(scenario), body: VALID_NOTE }),
  },
  {
    route: visitNoteRoutes.delete,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createNoteParams(scenario) }),
  },
  { route: diaryCommentRoutes.list, allowed: RECORD_READERS },
  { route: diaryCommentRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_COMMENT }) },
  {
    route: diaryCommentRoutes.delete,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createCommentParams(scenario) }),
  },
];
