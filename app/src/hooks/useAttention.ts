import { attentionRoutes, type ReasonKind } from '@mesura/domain/attention';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

interface SnoozeChange {
  patientId: string;
  kind: ReasonKind;
  isSnoozed: boolean;
}

export function usePracticeAttention() {
  return useApiQuery(attentionRoutes.list, {}, { select: selectItems });
}

export function usePatientAttention(patientId: string) {
  return useApiQuery(attentionRoutes.get, { params: { id: patientId } });
}

export function useSetSnoozed() {
  return useApiMutation((api, { patientId, kind, isSnoozed }: SnoozeChange) =>
    api.call(isSnoozed ? attentionRoutes.snooze : attentionRoutes.unsnooze, {
      params: { id: patientId },
      body: { kind },
    }),
  );
}

export function useSetArchived(patientId: string) {
  return useApiMutation((api, isArchived: boolean) =>
    api.call(isArchived ? attentionRoutes.archive : attentionRoutes.restore, { params: { id: patientId } }),
  );
}
