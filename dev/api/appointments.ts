import { type Appointment, type AppointmentDetails, appointmentRoutes } from '@mesura/domain/appointments';
import type { Instant } from '@mesura/domain/dates';
import { practiceRoutes, type TimeRange, WEEKDAYS } from '@mesura/domain/practices';
import { addHours, minutesToMilliseconds } from 'date-fns';
import type { ApiClient } from './apiClient';

const ALL_DAY: TimeRange = ['00:00', '24:00'];

const SLOT_MS = minutesToMilliseconds(30);

export async function openAllHours(nutritionist: ApiClient): Promise<void> {
  const workHours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ALL_DAY]));
  await nutritionist.call(practiceRoutes.update, { body: { workHours, breaks: [], timeOff: [] } });
}

/** Returns the half hour that is nearest to `hourOffset` hours from now. */
export function getSlotInHours(hourOffset: number): Instant {
  return new Date(Math.round(addHours(new Date(), hourOffset).getTime() / SLOT_MS) * SLOT_MS).toISOString();
}

/** Opens the practice at all hours, so that the booking succeeds at any time of any day. */
export async function bookVisitInHours(
  nutritionist: ApiClient,
  patientId: string,
  hourOffset: number,
  details: Partial<AppointmentDetails> = {},
): Promise<Appointment> {
  await openAllHours(nutritionist);
  return nutritionist.call(appointmentRoutes.create, {
    body: { patientId, startsAt: getSlotInHours(hourOffset), durationMin: 30, ...details },
  });
}
