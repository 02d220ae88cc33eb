import type { ReasonKind } from '@mesura/domain/attention';
import type { CalendarDate } from '@mesura/domain/dates';
import type { Timestamp } from '../db/columns';

export interface AttentionTables {
  attentionSnoozes: { patientId: string; kind: ReasonKind; snoozedUntil: CalendarDate };
  archivedPatients: { patientId: string; archivedAt: Timestamp };
}
