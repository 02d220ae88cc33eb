import type { Database } from '../db/database';

/** Deletes the notices and pending reminders that `userId` has about `patientId`. */
export async function deletePatientNotices(db: Database, userId: string, patientId: string): Promise<void> {
  await db.deleteFrom('notices').where('userId', '=', userId).where('patientId', '=', patientId).execute();
}
