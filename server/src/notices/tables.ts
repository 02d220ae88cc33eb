import type { NoticeContent } from '@mesura/domain/notices';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    userId: string;
    patientId: string | null;
    appointmentId: string | null;
    content: JSONColumnType<NoticeContent>;
    dueAt: Timestamp;
    expiresAt: Timestamp | null;
    readAt: Timestamp | null;
  };
}
