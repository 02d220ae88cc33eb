import {
  AGENDA_DAY_COUNT,
  type Appointment,
  type AppointmentDetails,
  appointmentRoutes,
  type Booking,
  getWeekRange,
  isUpcoming,
  type StatusChange,
} from '@mesura/domain/appointments';
import { addCalendarDays, type CalendarDate, type Instant } from '@mesura/domain/dates';
import { isEqual } from 'date-fns';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';
import { useNow } from './useClock';

/** Shows the other party's changes on a screen that stays open. */
const REFETCH_INTERVAL_MS = 60_000;

/** Reads the week of `date` and the 14 days after it, so that every day of a week shares one response. */
export function useAgenda(date: CalendarDate) {
  const { from, to } = getWeekRange(date);
  return useApiQuery(
    appointmentRoutes.list,
    { query: { from, to: addCalendarDays(to, AGENDA_DAY_COUNT) } },
    { select: selectItems, refetchInterval: REFETCH_INTERVAL_MS },
  );
}

export function useUnmarkedAppointments() {
  return useApiQuery(appointmentRoutes.listUnmarked, {}, { select: selectItems, refetchInterval: REFETCH_INTERVAL_MS });
}

export function usePatientAppointments(patientId: string) {
  return useApiQuery(
    appointmentRoutes.listForPatient,
    { params: { id: patientId } },
    { select: selectItems, refetchInterval: REFETCH_INTERVAL_MS },
  );
}

/** Returns `undefined` while the visits load, and when the patient has no upcoming visit. */
export function useNextAppointment(patientId: string): Appointment | undefined {
  const now = useNow();
  return usePatientAppointments(patientId).data?.find((appointment) => isUpcoming(appointment, now));
}

export function useRescheduleSlots(appointmentId: string) {
  return useApiQuery(appointmentRoutes.listSlots, { query: { appointmentId } }, { select: selectItems });
}

export function useBookAppointment() {
  return useApiMutation(async (api, body: Booking) => {
    const booked = await api.call(appointmentRoutes.create, { body });
    // After a lost response, a retry returns the first attempt's visit, although the form may have changed since.
    const { startsAt, durationMin, note = null } = body;
    const matchesRequest =
      isEqual(booked.startsAt, startsAt) && booked.durationMin === durationMin && booked.note === note;
    return matchesRequest
      ? booked
      : api.call(appointmentRoutes.update, { params: { id: booked.id }, body: { startsAt, durationMin, note } });
  });
}

export function useUpdateAppointment(id: string) {
  return useApiMutation((api, body: Partial<AppointmentDetails>) =>
    api.call(appointmentRoutes.update, { params: { id }, body }),
  );
}

export function useRescheduleAppointment(id: string) {
  return useApiMutation((api, startsAt: Instant) =>
    api.call(appointmentRoutes.reschedule, { params: { id }, body: { startsAt } }),
  );
}

export function useCancelAppointment(id: string) {
  return useApiMutation((api) => api.call(appointmentRoutes.cancel, { params: { id } }));
}

export function useMarkAppointment(id: string) {
  return useApiMutation((api, body: StatusChange) => api.call(appointmentRoutes.mark, { params: { id }, body }));
}
