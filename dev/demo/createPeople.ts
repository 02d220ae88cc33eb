import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { patientRoutes } from '@mesura/domain/patients';
import { addDays } from 'date-fns';
import { createLinkedPatient, createNutritionist, type PatientClient } from '../api/accounts';
import type { DevServer } from '../server/startDevServer';
import type { Demo } from './demo';
import {
  EXPIRED_PRACTICE_PATIENT,
  LINKED_PATIENTS,
  NUTRITIONISTS,
  TRANSFERRED_PATIENT,
  UNLINKED_PATIENTS,
} from './people';

const OPENING_DAY_OFFSET = -150;

/** Two days before the invite expires. */
const OPEN_INVITE_DAY_OFFSET = -12;

export async function createPeople(server: DevServer, timeZone: string): Promise<Demo> {
  async function runAtDayOffset<Result>(dayOffset: number, action: () => Promise<Result>): Promise<Result> {
    server.clock.set(addDays(new Date(), dayOffset));
    return action().finally(() => server.clock.reset());
  }

  const { laura, marta, patients, leo } = await runAtDayOffset(OPENING_DAY_OFFSET, async () => {
    const lauraClient = await createNutritionist(server.url, { ...NUTRITIONISTS.laura, timeZone });
    const martaClient = await createNutritionist(server.url, { ...NUTRITIONISTS.marta, timeZone });
    const patientClients: Record<string, PatientClient> = {
      pablo: await createLinkedPatient(martaClient, EXPIRED_PRACTICE_PATIENT),
    };
    for (const [key, details] of Object.entries({ ...LINKED_PATIENTS, iker: TRANSFERRED_PATIENT })) {
      patientClients[key] = await createLinkedPatient(lauraClient, details);
    }
    return {
      laura: lauraClient,
      marta: martaClient,
      patients: patientClients as Demo['patients'],
      leo: await lauraClient.call(patientRoutes.create, { body: UNLINKED_PATIENTS.leo }),
    };
  });
  // The sessions were created in the past, and would otherwise have expired.
  await server.services.db.updateTable('sessions').set({ lastUsedAt: new Date() }).execute();
  const mateo = await runAtDayOffset(OPEN_INVITE_DAY_OFFSET, () =>
    laura.call(patientRoutes.create, { body: UNLINKED_PATIENTS.mateo }),
  );

  return {
    server,
    timeZone,
    laura,
    marta,
    patients,
    unlinkedPatientIds: { mateo: mateo.id, leo: leo.id },
    getDate: (dayOffset) => addCalendarDays(getCalendarDate(new Date(), timeZone), dayOffset),
    runAtDayOffset,
  };
}
