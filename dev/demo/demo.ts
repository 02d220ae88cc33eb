import type { CalendarDate } from '@mesura/domain/dates';
import type { PatientClient, SignedInClient } from '../api/accounts';
import type { DevServer } from '../server/startDevServer';
import type { LINKED_PATIENTS, UNLINKED_PATIENTS } from './people';

/** The demo's people. Each subject adds its own data through the API, so that every rule applies to it. */
export interface Demo {
  server: DevServer;
  timeZone: string;
  laura: SignedInClient;
  /** Her subscription is still active while the subjects add their data. */
  marta: SignedInClient;
  /** Iker is Laura's patient until the subjects have added their data. Pablo is Marta's. */
  patients: Record<keyof typeof LINKED_PATIENTS | 'iker' | 'pablo', PatientClient>;
  unlinkedPatientIds: Record<keyof typeof UNLINKED_PATIENTS, string>;
  /** Returns the date `dayOffset` days from today. */
  getDate(dayOffset: number): CalendarDate;
  /** Runs `action` with the server's clock moved by `dayOffset` days, which must not be positive. */
  runAtDayOffset<Result>(dayOffset: number, action: () => Promise<Result>): Promise<Result>;
}

/** The day offsets of each patient's past visits, oldest first. Measurements and done appointments share them. */
export const VISIT_DAY_OFFSETS = {
  ana: [-112, -98, -84, -56, -42, -14],
  begona: [-126, -91, -63, -28],
  grace: [-70, -49, -21, -7],
  noor: [-133, -98, -63],
  tom: [-147, -119, -84, -56, -21],
  leo: [-140, -77, -14],
  iker: [-105, -70],
  pablo: [-119, -84, -49],
};
