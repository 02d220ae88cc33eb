import type { Inbox } from '@mesura/domain/notices';
import type { ExpressionBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';

const MAX_NOTICE_COUNT = 200;

/** notifee holds at most 50 trigger notifications on Android, and iOS at most 64. */
const MAX_REMINDER_COUNT = 50;

const COLUMNS = ['id', 'patientId', 'content', 'dueAt', 'readAt'] as const;

function createInboxFilter(userId: string, now: Date) {
  return (eb: ExpressionBuilder<Tables, 'notices'>) =>
    eb.and([
      eb('userId', '=', userId),
      eb('dueAt', '<=', now.toISOString()),
      eb('expiresAt', 'is', null).or('expiresAt', '>', now.toISOString()),
    ]);
}

export async function getInbox(db: Database, userId: string, now: Date): Promise<Inbox> {
  const dueNotices = db.selectFrom('notices').where(createInboxFilter(userId, now));
  const items = await dueNotices
    .select(COLUMNS)
    .orderBy('dueAt', 'desc')
    .orderBy('entryOrder', 'desc')
    .limit(MAX_NOTICE_COUNT)
    .execute();
  const { unreadCount } = await dueNotices
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  const reminders = await db
    .selectFrom('notices')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .where('dueAt', '>', now.toISOString())
    .orderBy('dueAt')
    .limit(MAX_REMINDER_COUNT)
    .execute();
  return { items, unreadCount, reminders };
}

/** Marks notice `noticeId` as read or, when it is omitted, the whole inbox. */
export async function markNoticesRead(db: Database, userId: string, now: Date, noticeId?: string): Promise<void> {
  const update = db
    .updateTable('notices')
    .set({ readAt: now })
    .where(createInboxFilter(userId, now))
    .where('readAt', 'is', null);
  await (noticeId ? update.where('id', '=', noticeId) : update).execute();
}
