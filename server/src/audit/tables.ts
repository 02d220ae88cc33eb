import type { FileEvent } from '@mesura/domain/patients';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/columns';

type AuditedRecord = 'details' | 'measurement' | 'goal' | 'recommendation' | 'visitNote' | 'diaryComment';

export type AuditAction = FileEvent['action'] | `${AuditedRecord}${'Corrected' | 'Removed'}` | 'imported';

export interface AuditTables {
  auditEntries: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    actorId: string | null;
    actorName: string;
    action: AuditAction;
    details: JSONColumnType<object>;
    at: Timestamp;
  };
}
