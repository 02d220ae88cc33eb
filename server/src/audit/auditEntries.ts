import { FILE_EVENT_ACTIONS, type FileEvent } from '@mesura/domain/patients';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { AuditAction } from './tables';

export interface Actor {
  userId: string;
  name: string;
}

export interface AuditEntry {
  patientId: string;
  actor: Actor;
  action: AuditAction;
  details?: {
    /** The values that a correction or a removal replaced. */
    previous?: object;
    practiceName?: string;
    /** The id of the same person's record that a transfer merged into this one. */
    mergedRecordId?: string;
  };
  at: Date;
}

export async function recordAuditEntry(db: Database, { actor, details = {}, ...entry }: AuditEntry): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ ...entry, actorId: actor.userId, actorName: actor.name, details: JSON.stringify(details) })
    .execute();
}

export function listFileEvents(db: Database, patientId: string): Promise<FileEvent[]> {
  return db
    .selectFrom('auditEntries')
    .select(['id', 'action', 'actorName', 'at', sql<string | null>`details ->> 'practiceName'`.as('practiceName')])
    .where('patientId', '=', patientId)
    .where('action', 'in', FILE_EVENT_ACTIONS)
    .orderBy('entryOrder', 'desc')
    .$narrowType<{ action: FileEvent['action'] }>()
    .execute();
}
