import { appointmentRoutes, getVisitPeriod, resolveClockTime } from '@mesura/domain/appointments';
import { type CalendarDate, getCalendarDate, parseCalendarDate } from '@mesura/domain/dates';
import { measurementRoutes } from '@mesura/domain/measurements';
import { patientRoutes } from '@mesura/domain/patients';
import { addBusinessDays, isWeekend, nextMonday } from 'date-fns';
import type { Demo } from './demo';

/** Two of them have their first visit on each working day, from a week ago until today. */
const RECENT_PATIENTS = [
  { name: 'Sofía Navarro', birthDate: '1987-04-11', sex: 'female', heightCm: 163, weightKg: 72.4 },
  { name: 'Víctor Prieto', birthDate: '1971-10-23', sex: 'male', heightCm: 176, weightKg: 95.1 },
  { name: 'Priya Nair', birthDate: '1994-01-30', sex: 'female', heightCm: 158, weightKg: 61.8 },
  { name: 'Samuel Osei', birthDate: '1982-07-06', sex: 'male', heightCm: 185, weightKg: 101.3 },
  { name: 'Teresa Campos', birthDate: '1959-12-17', sex: 'female', heightCm: 157, weightKg: 76.9 },
  { name: 'Yusuf Demir', birthDate: '2000-03-02', sex: 'male', heightCm: 180, weightKg: 83.5 },
  { name: 'Rocío Delgado', birthDate: '1979-09-14', sex: 'female', heightCm: 167, weightKg: 81.2 },
  { name: 'Óscar Ferrer', birthDate: '1965-05-28', sex: 'male', heightCm: 171, weightKg: 88.7 },
  { name: 'Valeria Rossi', birthDate: '1991-11-09', sex: 'female', heightCm: 170, weightKg: 74.6 },
  { name: 'Wei Chen', birthDate: '1986-02-19', sex: 'male', heightCm: 174, weightKg: 79.8 },
  { name: 'Paula Iglesias', birthDate: '1997-06-25', sex: 'female', heightCm: 162, weightKg: 68.3 },
  { name: 'Ramón Castillo', birthDate: '1974-08-03', sex: 'male', heightCm: 178, weightKg: 92.5 },
] as const;

/** `times` has a start for each of a day's two patients. No other demo visit takes place at these times. */
const VISITS = [
  { note: 'First visit', workdayOffset: -5, times: ['10:30', '16:30'], lossKg: 0 },
  { note: 'Weigh-in', workdayOffset: 0, times: ['12:30', '13:30'], lossKg: 0.5 },
  { note: 'Follow-up', workdayOffset: 10, times: ['10:30', '16:30'], lossKg: 1.5 },
] as const;

/** On a weekend, offset 0 is the next Monday. */
function getWorkday(demo: Demo, workdayOffset: number): CalendarDate {
  const today = parseCalendarDate(demo.getDate(0));
  return getCalendarDate(addBusinessDays(isWeekend(today) ? nextMonday(today) : today, workdayOffset));
}

/** Fills the working days around today with the visits of patients who have no account. */
export async function seedRecentPatients(demo: Demo): Promise<void> {
  const { laura, timeZone } = demo;
  for (const [index, { heightCm, weightKg, ...details }] of RECENT_PATIENTS.entries()) {
    const { id: patientId } = await laura.call(patientRoutes.create, { body: details });
    for (const { note, workdayOffset, times, lossKg } of VISITS) {
      const date = getWorkday(demo, workdayOffset + Math.floor(index / 2));
      const startsAt = resolveClockTime(date, index % 2 === 0 ? times[0] : times[1], timeZone).toISOString();
      const visit = await laura.call(appointmentRoutes.create, {
        body: { patientId, startsAt, durationMin: 30, note },
      });
      if (getVisitPeriod(visit).end <= Date.now()) {
        await laura.call(appointmentRoutes.mark, { params: { id: visit.id }, body: { status: 'done' } });
        await laura.call(measurementRoutes.create, {
          params: { id: patientId },
          body: { date, heightCm, weightKg: weightKg - lossKg },
        });
      }
    }
  }
}
