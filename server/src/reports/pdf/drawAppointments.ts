import {
  type Appointment,
  APPOINTMENT_STATUS_NAMES,
  formatTimeZone,
  formatVisitTime,
} from '@mesura/domain/appointments';
import { drawTable, type Pdf } from '../../pdf';
import { LABELS } from '../labels';

export function drawAppointments(pdf: Pdf, appointments: Appointment[], timeZone: string): void {
  const { language } = pdf;
  drawTable(pdf, {
    columns: [
      { header: `${LABELS.date[language]} (${formatTimeZone(timeZone, language)})`, width: 132 },
      { header: LABELS.durationMin[language], width: 76 },
      { header: LABELS.status[language], width: 84 },
      { header: LABELS.note[language] },
    ],
    rows: appointments.map(({ startsAt, durationMin, status, note }) => [
      formatVisitTime(startsAt, timeZone, language, 'dayMonthYear'),
      String(durationMin),
      APPOINTMENT_STATUS_NAMES[status][language],
      note ?? '',
    ]),
  });
}
