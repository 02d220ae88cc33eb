import type { Selectable } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import { ApiError, NO_ACCESS } from '../http/errors';
import type { PatientTables } from './tables';

/** A row of `patients` whose lock the current transaction holds. */
export type LockedPatient = Selectable<PatientTables['patients']>;

export type PatientHolders = Pick<LockedPatient, 'nutritionistId' | 'userId'>;

/** The only place that decides access to a record. A missing record gets the same error as someone else's. */
export function assertPatientAccess(caller: Caller, holders: PatientHolders | undefined): asserts holders {
  const holderId = caller.role === 'nutritionist' ? holders?.nutritionistId : holders?.userId;
  if (holderId !== caller.userId) {
    throw new ApiError(NO_ACCESS);
  }
}

/** Locks the record and checks access under that lock, so a write commits before a concurrent transfer or is refused. */
export async function lockPatient(db: DatabaseTransaction, caller: Caller, patientId: string): Promise<LockedPatient> {
  const patient = await db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', patientId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  assertPatientAccess(caller, patient);
  return patient;
}
