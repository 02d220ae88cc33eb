import { formatVisitTime, getVisitPeriod } from '@mesura/domain/appointments';
import { getCalendarDate } from '@mesura/domain/dates';
import { APPOINTMENT_NOTICE_TITLES, type AppointmentNoticeKind } from '@mesura/domain/notices';
import createCalendar, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Services } from '../http/services';
import type { MailMessage } from '../mail/mailer';
import { renderMail } from '../mail/renderMail';
import type { Participant, VisitParticipants } from './participants';

/** It omits the visit's note, which may be clinical. */
export interface VisitMail {
  kind: AppointmentNoticeKind;
  to: string;
  recipient: Participant;
  visit: Pick<VisitParticipants['visit'], 'id' | 'revision' | 'startsAt' | 'durationMin' | 'practiceName' | 'timeZone'>;
  /** The visit was moved or cancelled while this message was queued. */
  isOutdated?: boolean;
}

const LABELS = {
  en: {
    visitWith: 'Visit with',
    timeZone: 'time zone',
    link: 'Open in Mesura',
    outdated: 'This email was delayed, and the visit has since been moved or cancelled. See our other email about it.',
  },
  es: {
    visitWith: 'Cita con',
    timeZone: 'zona horaria',
    link: 'Abrir en Mesura',
    outdated: 'Este correo llega con retraso y la cita ya se ha movido o cancelado. Consulta nuestro otro correo.',
  },
};

/** Every message about a visit has the same UID and a growing SEQUENCE, so a calendar updates one event. */
function renderCalendarEvent(
  { kind, to, visit }: VisitMail,
  summary: string,
  organizerEmail: string,
): MailMessage['icalEvent'] {
  const isCancelled = kind === 'appointmentCancelled';
  const method = isCancelled ? 'CANCEL' : 'REQUEST';
  const { start, end } = getVisitPeriod(visit);
  const calendar = createCalendar({
    prodId: { company: 'Mesura', product: 'Agenda' },
    method: ICalCalendarMethod[method],
  });
  calendar.createEvent({
    id: visit.id,
    sequence: visit.revision,
    start: new Date(start),
    end: new Date(end),
    summary,
    location: visit.practiceName,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: 'Mesura', email: organizerEmail },
    attendees: [{ email: to, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
  });
  return { method, content: calendar.toString() };
}

export function renderVisitMail(mail: VisitMail, { publicUrl, supportEmail }: Services): MailMessage {
  const { startsAt, durationMin, practiceName, timeZone } = mail.visit;
  const { role, language, counterpartName, userId } = mail.recipient;
  const labels = LABELS[language];
  const headline = APPOINTMENT_NOTICE_TITLES[mail.kind][language];
  const summary = `${labels.visitWith} ${counterpartName}`;
  const path = role === 'patient' ? '/visits' : `/agenda?date=${getCalendarDate(startsAt, timeZone)}`;
  const message = renderMail(mail.to, {
    subject: `${headline}: ${formatVisitTime(startsAt, timeZone, language)}`,
    paragraphs: [
      ...(mail.isOutdated ? [labels.outdated] : []),
      `${headline}: ${formatVisitTime(startsAt, timeZone, language, 'full')} (${labels.timeZone} ${timeZone}).`,
      `${summary} · ${durationMin} min · ${practiceName}`,
    ],
    link: userId ? { label: labels.link, url: publicUrl + path } : undefined,
  });
  return { ...message, icalEvent: renderCalendarEvent(mail, summary, supportEmail) };
}
