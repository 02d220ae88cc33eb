import type { Appointment } from '@mesura/domain/appointments';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface AppointmentTables {
  appointments: {
    id: Generated<string>;
    patientId: string;
    nutritionistId: string | null;
    startsAt: Timestamp;
    endsAt: Timestamp;
    durationMin: number;
    note: string | null;
    status: Appointment['status'];
    changedBy: Appointment['changedBy'];
    revision: Generated<number>;
    isInNutritionistCalendar: Generated<boolean>;
    reminderMailDueAt: Timestamp | null;
  };
}
