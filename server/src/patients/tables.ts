import type { CalendarDate } from '@mesura/domain/dates';
import type { Sex } from '@mesura/domain/patients';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface PatientTables {
  patients: {
    id: Generated<string>;
    /** The current nutritionist; `null` when no practice holds the record. */
    nutritionistId: string | null;
    /** The patient's account; `null` until an invite is redeemed. */
    userId: string | null;
    name: string;
    email: string | null;
    phone: string | null;
    birthDate: CalendarDate | null;
    sex: Sex | null;
    inviteCode: string | null;
    inviteExpiresAt: Timestamp | null;
    linkedAt: Timestamp | null;
    arrivedByTransfer: Generated<boolean>;
    createdAt: Timestamp;
  };
}
