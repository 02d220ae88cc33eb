import { type PatientAttention, REASON_KINDS } from '@mesura/domain/attention';
import type { PatientRow } from '@mesura/domain/patients';
import { normalizeSearchText } from '@mesura/domain/text';
import { useMemo } from 'react';
import { usePracticeAttention } from '../../hooks/useAttention';
import { usePatients } from '../../hooks/usePatients';

export type ListedPatient = PatientRow & { normalizedName: string; attention: PatientAttention };

/** A patient whose reasons are all snoozed ranks last. */
function getPriorityRank({
  attention: {
    reasons: [topReason],
  },
}: ListedPatient): number {
  return topReason ? REASON_KINDS.indexOf(topReason.kind) : REASON_KINDS.length;
}

function groupPatients(rows: PatientRow[], attentionItems: PatientAttention[]) {
  const attentionByPatient = new Map(attentionItems.map((attention) => [attention.patientId, attention]));
  const all = rows.map((row): ListedPatient => {
    // The attention response may predate a transfer.
    const attention = row.status === 'transferred' ? undefined : attentionByPatient.get(row.id);
    return {
      ...row,
      normalizedName: normalizeSearchText(row.name),
      attention: attention ?? { patientId: row.id, isArchived: false, reasons: [], snoozedReasons: [] },
    };
  });
  return {
    all,
    current: all.filter(({ attention }) => !attention.isArchived),
    archived: all.filter(({ attention }) => attention.isArchived),
    attention: all
      .filter(({ attention }) => attention.reasons.length + attention.snoozedReasons.length > 0)
      .sort((first, second) => getPriorityRank(first) - getPriorityRank(second)),
  };
}

/** Joins the patient list with its attention state, once per response. */
export function useListedPatients() {
  const patientsQuery = usePatients();
  const attentionQuery = usePracticeAttention();
  const groups = useMemo(
    () => groupPatients(patientsQuery.data ?? [], attentionQuery.data ?? []),
    [patientsQuery.data, attentionQuery.data],
  );
  const attentionCount = groups.attention.filter(({ attention }) => attention.reasons.length > 0).length;
  return { patientsQuery, attentionQuery, groups, attentionCount };
}
