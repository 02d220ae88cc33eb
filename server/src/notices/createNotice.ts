import type { NoticeContent } from '@mesura/domain/notices';
import type { Database } from '../db/database';

export interface NewNotice {
  userId: string;
  /** The record that the notice is about. The notice is deleted when `userId` loses access to that record. */
  patientId: string | null;
  appointmentId?: string;
  content: NoticeContent;
  dueAt: Date;
  expiresAt?: Date;
}

export async function createNotice(db: Database, notice: NewNotice): Promise<void> {
  await db
    .insertInto('notices')
    .values({ ...notice, content: JSON.stringify(notice.content) })
    .execute();
}
