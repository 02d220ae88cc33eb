import type { Appointment } from '@mesura/domain/appointments';
import {
  type DiaryCommentInput,
  diaryCommentRoutes,
  type VisitNoteInput,
  visitNoteRoutes,
  type VisitOutcome,
  visitRoutes,
} from '@mesura/domain/visits';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useBrief(patientId: string) {
  return useApiQuery(visitRoutes.getBrief, { params: { id: patientId } });
}

export function useFinishVisit({ id: appointmentId, patientId }: Appointment) {
  return useApiMutation((api, body: VisitOutcome) =>
    api.call(visitRoutes.finish, { params: { id: patientId, appointmentId }, body }),
  );
}

export function useVisitNotes(patientId: string) {
  return useApiQuery(visitNoteRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useCreateVisitNote(patientId: string) {
  return useApiMutation((api, body: VisitNoteInput & { id: string }) =>
    api.call(visitNoteRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useUpdateVisitNote(patientId: string) {
  return useApiMutation((api, { id: noteId, ...body }: VisitNoteInput & { id: string }) =>
    api.call(visitNoteRoutes.update, { params: { id: patientId, noteId }, body }),
  );
}

export function useDeleteVisitNote(patientId: string) {
  return useApiMutation((api, noteId: string) =>
    api.call(visitNoteRoutes.delete, { params: { id: patientId, noteId } }),
  );
}

export function useDiaryComments(patientId: string) {
  return useApiQuery(diaryCommentRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useCreateDiaryComment(patientId: string) {
  return useApiMutation((api, body: DiaryCommentInput & { id: string }) =>
    api.call(diaryCommentRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useDeleteDiaryComment(patientId: string) {
  return useApiMutation((api, commentId: string) =>
    api.call(diaryCommentRoutes.delete, { params: { id: patientId, commentId } }),
  );
}
