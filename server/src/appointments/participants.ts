import type { Role } from '@mesura/domain/contract';
import type { Language } from '@mesura/domain/language';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { AppointmentTables } from './tables';

export interface Participant {
  role: Role;
  /** The name of the other participant. */
  counterpartName: string;
  language: Language;
  /** `null` for a patient without an account. */
  userId: string | null;
  /** `null` for a patient with neither an account nor an invite. */
  email: string | null;
}

export interface VisitParticipants extends Record<Role, Participant> {
  visit: Selectable<AppointmentTables['appointments']> & { practiceName: string; timeZone: string };
}

export async function getVisitParticipants(db: Database, appointmentId: string): Promise<VisitParticipants> {
  const visit = await db
    .selectFrom('appointments')
    .innerJoin('practices', 'practices.nutritionistId', 'appointments.nutritionistId')
    .innerJoin('users as nutritionist', 'nutritionist.id', 'practices.nutritionistId')
    .innerJoin('patients', 'patients.id', 'appointments.patientId')
    .leftJoin('users as account', 'account.id', 'patients.userId')
    .selectAll('appointments')
    .select(['practiceName', 'timeZone', 'nutritionist.name as nutritionistName'])
    .select(['nutritionist.email as nutritionistEmail', 'nutritionist.language as nutritionistLanguage'])
    .select(['patients.name as patientName', 'patients.email as invitedEmail', 'inviteCode'])
    .select(['account.id as accountId', 'account.email as accountEmail', 'account.language as accountLanguage'])
    .where('appointments.id', '=', appointmentId)
    .executeTakeFirstOrThrow();
  return {
    visit,
    nutritionist: {
      role: 'nutritionist',
      counterpartName: visit.patientName,
      language: visit.nutritionistLanguage,
      userId: visit.nutritionistId,
      email: visit.nutritionistEmail,
    },
    patient: {
      role: 'patient',
      counterpartName: visit.nutritionistName,
      language: visit.accountLanguage ?? visit.nutritionistLanguage,
      userId: visit.accountId,
      email: visit.inviteCode ? visit.invitedEmail : visit.accountEmail,
    },
  };
}
