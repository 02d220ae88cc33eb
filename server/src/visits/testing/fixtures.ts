import { diaryCommentRoutes, visitNoteRoutes } from '@mesura/domain/visits';

export const VALID_NOTE = { date: '2024-03-01', body: 'Works night shifts.' };

export const VALID_COMMENT = { date: '2024-03-01', body: 'A good breakfast.' };

export function addVisitNote(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(visitNoteRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_NOTE, ...overrides },
  });
}

export function addComment(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(diaryCommentRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_COMMENT, ...overrides },
  });
}
