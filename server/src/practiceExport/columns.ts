import { formatTime, getCalendarDate } from '@mesura/domain/dates';
import type { PlanTarget } from '@mesura/domain/diary';
import { MACRONUTRIENTS } from '@mesura/domain/nutrients';
import { SEX_NAMES } from '@mesura/domain/patients';
import { formatWeekday } from '@mesura/domain/plans';
import { type Practice, WEEKDAYS } from '@mesura/domain/practices';
import type { Selectable } from 'kysely';
import type { AuditTables } from '../audit/tables';
import { createFieldColumn, type CsvColumn } from '../csv/csvTable';
import { getNutrientHeader, LABELS } from '../reports/labels';
import type { ExportedPatient } from './queries';

function formatRanges(ranges: readonly (readonly string[])[]): string {
  return ranges.map((range) => range.join(' – ')).join(', ');
}

/** The id tells two patients with the same name apart. */
export const PATIENT_KEY_COLUMNS: CsvColumn<ExportedPatient>[] = [
  createFieldColumn({ en: 'Patient ID', es: 'ID de paciente' }, 'id'),
  createFieldColumn({ en: 'Name', es: 'Nombre' }, 'name'),
];

/** The importer recognizes these headers. */
export const PATIENT_COLUMNS: CsvColumn<ExportedPatient>[] = [
  ...PATIENT_KEY_COLUMNS,
  createFieldColumn({ en: 'Email', es: 'Correo electrónico' }, 'email'),
  createFieldColumn({ en: 'Phone', es: 'Teléfono' }, 'phone'),
  createFieldColumn(LABELS.birthDate, 'birthDate'),
  { header: { en: 'Sex', es: 'Sexo' }, getValue: ({ sex }) => sex && SEX_NAMES[sex] },
];

export const ARCHIVED_COLUMN: CsvColumn<ExportedPatient> = {
  header: { en: 'Archived', es: 'Archivado' },
  getValue: ({ archivedAt }, { timeZone }) => archivedAt && getCalendarDate(archivedAt, timeZone),
};

export const PRACTICE_COLUMNS: CsvColumn<Practice>[] = [
  createFieldColumn(LABELS.practice, 'practiceName'),
  createFieldColumn(LABELS.timeZone, 'timeZone'),
  createFieldColumn({ en: 'Slot length (min)', es: 'Intervalo entre huecos (min)' }, 'slotMinutes'),
  ...WEEKDAYS.map((weekday) => ({
    header: { en: formatWeekday(weekday, 'en'), es: formatWeekday(weekday, 'es') },
    getValue: ({ workHours }: Practice) => formatRanges([workHours[weekday] ?? []]),
  })),
  { header: { en: 'Breaks', es: 'Descansos' }, getValue: ({ breaks }) => formatRanges(breaks) },
  {
    header: { en: 'Time off', es: 'Ausencias' },
    getValue: ({ timeOff }) => formatRanges(timeOff.map(({ from, to }) => [from, to])),
  },
];

export const TARGET_COLUMNS: CsvColumn<PlanTarget>[] = [
  createFieldColumn(LABELS.startDate, 'startDate'),
  createFieldColumn(LABELS.targetKcal, 'dailyKcal'),
  ...MACRONUTRIENTS.map((nutrient) => createFieldColumn(getNutrientHeader(nutrient), nutrient)),
];

export const AUDIT_COLUMNS: CsvColumn<Selectable<AuditTables['auditEntries']>>[] = [
  { header: LABELS.date, getValue: ({ at }, { timeZone }) => getCalendarDate(at, timeZone) },
  { header: LABELS.time, getValue: ({ at }, { timeZone }) => formatTime(at, timeZone) },
  createFieldColumn(LABELS.author, 'actorName'),
  createFieldColumn({ en: 'Action', es: 'Acción' }, 'action'),
  { header: { en: 'Details (JSON)', es: 'Detalles (JSON)' }, getValue: ({ details }) => JSON.stringify(details) },
];
