import { diaryCommentRoutes, visitNoteRoutes } from '@mesura/domain/visits';
import { getSlotInHours } from '../../../../dev/api/appointments';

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

export function buildOutcome(overrides = {}) {
  return {
    measurement: { weightKg: 74.5, heightCm: 165 },
    note: 'Sleeps better.',
    recommendation: { title: 'Protein at breakfast', body: 'Add an egg.' },
    nextVisit: { startsAt: getSlotInHours(14 * 24), durationMin: 30 },
    ...overrides,
  };
}
