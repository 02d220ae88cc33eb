import type { CalendarDate } from '@mesura/domain/dates';

/** Two records that are about to become one. Each subject resolves its own conflicts before any row moves. */
export interface RecordMerge {
  /** The patient's own record, which survives. */
  ownRecordId: string;
  /** The record that the new nutritionist created with the invite. */
  invitedRecordId: string;
  newNutritionistId: string;
  /** The current date in the new practice's time zone. */
  today: CalendarDate;
  now: Date;
}
