import {
  type Appointment,
  bookingSchema,
  DEFAULT_DURATION_MIN,
  findOpenDate,
  resolveClockTime,
} from '@mesura/domain/appointments';
import { type CalendarDate, formatTime, getCalendarDate } from '@mesura/domain/dates';
import { type ClockTime, clockTimeSchema, type Practice } from '@mesura/domain/practices';
import { calendarDateSchema } from '@mesura/domain/validation';
import { useState } from 'react';
import type * as z from 'zod';
import { usePractice } from '../../auth/useAccount';
import { useOverlay, useSchemaForm } from '../../components';
import { useBookAppointment, useUpdateAppointment } from '../../hooks/useAppointments';
import { useClientId } from '../../hooks/useClientId';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';

const formSchema = bookingSchema
  .omit({ id: true, startsAt: true })
  .extend({ date: calendarDateSchema, time: clockTimeSchema });

type AppointmentFormInput = z.input<typeof formSchema>;

type AppointmentFormValues = z.output<typeof formSchema>;

export interface AppointmentEditorProps {
  /** The visit to edit. Without it, the editor books a visit, prefilled with `patientId`, `date` and `time`. */
  appointment?: Appointment;
  patientId?: string;
  date?: CalendarDate;
  time?: ClockTime;
  onClose(): void;
}

function getDefaultValues(props: AppointmentEditorProps, practice: Practice): Partial<AppointmentFormInput> {
  const { timeZone } = practice;
  if (props.appointment) {
    const { patientId, startsAt, durationMin, note } = props.appointment;
    const start = { date: getCalendarDate(startsAt, timeZone), time: formatTime(startsAt, timeZone) };
    return { ...start, patientId, durationMin, note: note ?? '' };
  }
  const now = new Date();
  const date = props.date ?? findOpenDate(practice, getCalendarDate(now, timeZone), now);
  return {
    patientId: props.patientId ?? '',
    date,
    time: props.time ?? '',
    durationMin: DEFAULT_DURATION_MIN,
    note: '',
  };
}

export function useAppointmentForm(props: AppointmentEditorProps) {
  const { appointment, onClose } = props;
  const { t } = useTranslation();
  const practice = usePractice();
  const { showToast } = useOverlay();
  const formatVisitTime = useFormatVisitTime();
  const { permission, requestPermission } = useNotificationPermission();
  const clientId = useClientId();
  const id = appointment?.id ?? clientId;
  const { mutateAsync: bookAppointment } = useBookAppointment();
  const { mutateAsync: updateAppointment } = useUpdateAppointment(id);
  const [defaultValues] = useState(() => getDefaultValues(props, practice));

  async function saveAppointment({ date, time, patientId, ...details }: AppointmentFormValues) {
    const startsAt = resolveClockTime(date, time, practice.timeZone).toISOString();
    // An untouched start is not sent, so that it cannot undo a move that the patient made meanwhile.
    const isMoved = date !== defaultValues.date || time !== defaultValues.time;
    const saved = await (appointment
      ? updateAppointment(isMoved ? { ...details, startsAt } : details)
      : bookAppointment({ ...details, id, patientId, startsAt }));
    const title = t(appointment ? 'notices.titles.appointmentUpdated' : 'notices.titles.appointmentBooked');
    const reminderAction = { label: t('notices.permission.remindMe'), onPress: requestPermission };
    onClose();
    showToast({
      message: `${title}: ${formatVisitTime(saved.startsAt)}`,
      action: permission === 'undetermined' ? reminderAction : undefined,
    });
  }

  return useSchemaForm({ schema: formSchema, defaultValues, onSubmit: saveAppointment });
}

export type AppointmentFormControl = ReturnType<typeof useAppointmentForm>['control'];
