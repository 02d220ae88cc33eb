import { accountRoutes } from '@mesura/domain/accounts';
import {
  type Appointment,
  appointmentRoutes,
  findOpenDate,
  isUpcoming,
  resolveClockTime,
} from '@mesura/domain/appointments';
import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { noticeRoutes } from '@mesura/domain/notices';
import { patientRoutes } from '@mesura/domain/patients';
import { type ClockTime, type Practice, practiceRoutes } from '@mesura/domain/practices';
import { addDays, addHours, closestTo, isBefore } from 'date-fns';
import type { SignedInClient } from '../api/accounts';
import { openAllHours } from '../api/appointments';
import type { DevServer } from '../server/startDevServer';
import { type Demo, VISIT_DAY_OFFSETS } from './demo';
import { openDemoSession } from './openDemoSession';
import { LINKED_PATIENTS, NUTRITIONISTS } from './people';

type PatientKey = keyof Demo['patients'] | keyof Demo['unlinkedPatientIds'];

interface DemoVisit {
  patient: PatientKey;
  dayOffset: number;
  note: string;
  durationMin?: number;
}

/** Patients who are seen in the same period have different hours, so no two visits overlap on any day. */
const USUAL_TIMES: Record<PatientKey, ClockTime> = {
  begona: '09:00',
  ana: '10:00',
  mateo: '11:30',
  noor: '13:00',
  iker: '11:30',
  tom: '15:00',
  grace: '16:00',
  leo: '17:00',
  pablo: '10:00',
};

const UPCOMING_VISITS: DemoVisit[] = [
  { patient: 'mateo', dayOffset: 1, note: 'First visit', durationMin: 60 },
  { patient: 'leo', dayOffset: 1, note: 'Growth check' },
  { patient: 'begona', dayOffset: 4, note: 'Bring the lab results', durationMin: 45 },
  { patient: 'pablo', dayOffset: 5, note: 'Follow-up' },
  { patient: 'tom', dayOffset: 7, note: 'Maintenance plan', durationMin: 45 },
  { patient: 'mateo', dayOffset: 8, note: 'Meal plan', durationMin: 45 },
  { patient: 'begona', dayOffset: 11, note: 'Weigh-in', durationMin: 15 },
  { patient: 'ana', dayOffset: 12, note: 'Diary review' },
  { patient: 'grace', dayOffset: 12, note: 'Follow-up' },
  { patient: 'leo', dayOffset: 13, note: 'School menus, with his parents', durationMin: 45 },
];

const BOOKING_DAY_OFFSET = -3;

/** Lets `action` book on a weekend or at night, then restores the practice's schedule. */
async function runWithAllHoursOpen(nutritionist: SignedInClient, action: (practice: Practice) => Promise<void>) {
  const { practice } = await nutritionist.call(accountRoutes.get);
  if (practice?.subscriptionStatus === 'active') {
    await openAllHours(nutritionist);
    await action(practice).finally(() => nutritionist.call(practiceRoutes.update, { body: practice }));
  }
}

function getNutritionist(demo: Demo, patient: PatientKey): SignedInClient {
  return patient === 'pablo' ? demo.marta : demo.laura;
}

function bookVisit(demo: Demo, visit: DemoVisit, date = demo.getDate(visit.dayOffset)): Promise<Appointment> {
  const { patient, note, durationMin = 30 } = visit;
  const patientId =
    patient === 'leo' || patient === 'mateo' ? demo.unlinkedPatientIds[patient] : demo.patients[patient].patientId;
  const startsAt = resolveClockTime(date, USUAL_TIMES[patient], demo.timeZone).toISOString();
  return getNutritionist(demo, patient).call(appointmentRoutes.create, {
    body: { patientId, startsAt, durationMin, note },
  });
}

async function recordVisit(demo: Demo, visit: DemoVisit, status: 'done' | 'noShow'): Promise<void> {
  const { id } = await bookVisit(demo, visit);
  await getNutritionist(demo, visit.patient).call(appointmentRoutes.mark, { params: { id }, body: { status } });
}

async function seedPastVisits(demo: Demo): Promise<void> {
  for (const [patient, dayOffsets] of Object.entries(VISIT_DAY_OFFSETS) as [PatientKey, number[]][]) {
    for (const [index, dayOffset] of dayOffsets.entries()) {
      const details = index === 0 ? { note: 'First visit', durationMin: 60 } : { note: 'Follow-up' };
      await recordVisit(demo, { patient, dayOffset, ...details }, 'done');
    }
  }
  await recordVisit(demo, { patient: 'noor', dayOffset: -5, note: 'Follow-up' }, 'noShow');
  await bookVisit(demo, { patient: 'begona', dayOffset: -1, note: 'Follow-up' });
}

async function seedUpcomingVisits(demo: Demo): Promise<void> {
  const { laura, marta, patients } = demo;
  const practice = await laura.call(practiceRoutes.update, { body: { breaks: [['14:00', '15:00']] } });
  const getOpenDate = (dayOffset: number) => findOpenDate(practice, demo.getDate(dayOffset), new Date());

  const { id } = await demo.runAtDayOffset(BOOKING_DAY_OFFSET, async () => {
    for (const visit of UPCOMING_VISITS) {
      await bookVisit(demo, visit, getOpenDate(visit.dayOffset));
    }
    return bookVisit(demo, { patient: 'grace', dayOffset: 1, note: 'Plan review' }, getOpenDate(1));
  });
  for (const client of [laura, marta, ...Object.values(patients)]) {
    await client.call(noticeRoutes.markRead, { body: {} });
  }
  const startsAt = resolveClockTime(getOpenDate(5), USUAL_TIMES.grace, demo.timeZone).toISOString();
  await patients.grace.call(appointmentRoutes.reschedule, { params: { id }, body: { startsAt } });
}

export async function seedAppointments(demo: Demo): Promise<void> {
  await runWithAllHoursOpen(demo.laura, () => runWithAllHoursOpen(demo.marta, () => seedPastVisits(demo)));
  await seedUpcomingVisits(demo);
}

/** Books or moves the patient's next visit to the free time nearest to `target`, unless they have left the practice. */
async function scheduleNextVisit(server: DevServer, nutritionist: SignedInClient, email: string, target: Date) {
  const patient = await openDemoSession(server, email);
  const patientId = (await patient?.call(accountRoutes.get))?.patientId;
  const { items: rows } = await nutritionist.call(patientRoutes.list, { query: {} });
  if (!patientId || !rows.some(({ id, status }) => id === patientId && status === 'linked')) {
    return;
  }
  const { items: visits } = await nutritionist.call(appointmentRoutes.listForPatient, { params: { id: patientId } });
  const id = visits.find((visit) => isUpcoming(visit, new Date()) && isBefore(visit.startsAt, addDays(target, 2)))?.id;
  const { items: slots } = await nutritionist.call(appointmentRoutes.listSlots, { query: { appointmentId: id } });
  const startsAt = (
    closestTo(
      target,
      slots.map((slot) => slot.startsAt),
    ) ?? target
  ).toISOString();
  await (id
    ? nutritionist.call(appointmentRoutes.reschedule, { params: { id }, body: { startsAt } })
    : nutritionist.call(appointmentRoutes.create, {
        body: { patientId, startsAt, durationMin: 30, note: 'Follow-up' },
      }));
}

/** Gives Ana a visit 2 days away and Tom one 6 hours away. */
export async function refreshUpcomingVisits(server: DevServer): Promise<void> {
  const laura = await openDemoSession(server, NUTRITIONISTS.laura.email);
  if (!laura) {
    return;
  }
  await runWithAllHoursOpen(laura, async ({ timeZone }) => {
    const now = new Date();
    const inTwoDays = resolveClockTime(addCalendarDays(getCalendarDate(now, timeZone), 2), USUAL_TIMES.ana, timeZone);
    await scheduleNextVisit(server, laura, LINKED_PATIENTS.ana.email, inTwoDays);
    await scheduleNextVisit(server, laura, LINKED_PATIENTS.tom.email, addHours(now, 6));
  });
}
