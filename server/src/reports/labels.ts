import type { LocalizedText } from '@mesura/domain/language';
import type { Measurement } from '@mesura/domain/measurements';
import { type Nutrient, NUTRIENT_NAMES, NUTRIENT_UNITS } from '@mesura/domain/nutrients';

export const LABELS = {
  report: { en: 'Nutrition report', es: 'Informe nutricional' },
  patient: { en: 'Patient', es: 'Paciente' },
  practice: { en: 'Practice', es: 'Consulta' },
  birthDate: { en: 'Birth date', es: 'Fecha de nacimiento' },
  period: { en: 'Period', es: 'Periodo' },
  allDates: { en: 'all dates', es: 'todas las fechas' },
  since: { en: 'since', es: 'desde el' },
  until: { en: 'until', es: 'hasta el' },
  timeZone: { en: 'Time zone', es: 'Zona horaria' },
  nothingRecorded: { en: 'Nothing recorded yet.', es: 'Aún no hay registros.' },
  nothingInPeriod: { en: 'Nothing recorded in this period.', es: 'No hay registros en este periodo.' },
  notRecorded: { en: 'Not recorded', es: 'Sin registrar' },

  date: { en: 'Date', es: 'Fecha' },
  startDate: { en: 'Start date', es: 'Fecha de inicio' },
  author: { en: 'Author', es: 'Autor' },
  title: { en: 'Title', es: 'Título' },
  text: { en: 'Text', es: 'Texto' },
  status: { en: 'Status', es: 'Estado' },

  evaluationChanges: { en: 'What has changed', es: 'Qué ha cambiado' },
  question: { en: 'Item', es: 'Apartado' },
  before: { en: 'Before', es: 'Antes' },
  after: { en: 'After', es: 'Después' },

  source: { en: 'Source', es: 'Origen' },
  metric: { en: 'Metric', es: 'Medida' },
  change: { en: 'change', es: 'cambio' },
  matrixLegend: {
    en: 'The latest measurement dates, up to ten. The small figure is the change from the first value in its row.',
    es: 'Las últimas fechas de medición, hasta diez. La cifra pequeña es el cambio desde el primer valor de su fila.',
  },

  goal: { en: 'Goal', es: 'Meta' },
  startValue: { en: 'Start value', es: 'Valor inicial' },
  latestValue: { en: 'Latest', es: 'Último valor' },
  progressPct: { en: 'Progress (%)', es: 'Progreso (%)' },
  deadline: { en: 'Deadline', es: 'Fecha límite' },
  noDataYet: { en: 'No data yet', es: 'Aún no hay datos' },

  meal: { en: 'Meal', es: 'Comida' },
  food: { en: 'Food', es: 'Alimento' },
  foods: { en: 'Foods', es: 'Alimentos' },
  grams: { en: 'Amount (g)', es: 'Cantidad (g)' },
  target: { en: 'Target', es: 'Objetivo' },
  targetKcal: { en: 'Target (kcal)', es: 'Objetivo (kcal)' },
  water: { en: 'Water', es: 'Agua' },
  waterMl: { en: 'Water (ml)', es: 'Agua (ml)' },
  loggedDays: { en: 'Days logged', es: 'Días registrados' },
  wholePeriod: { en: 'Whole period', es: 'Todo el periodo' },
  dailyAverage: { en: 'Daily average', es: 'Promedio diario' },
  averagesLegend: {
    en: 'Every day with a food counts, so partly logged days lower these averages.',
    es: 'Cuenta cada día con algún alimento, así que los días incompletos bajan estos promedios.',
  },
  dailyTotals: { en: 'Daily totals', es: 'Totales diarios' },
  dayByDay: { en: 'Day by day', es: 'Día a día' },
  comment: { en: 'Comment', es: 'Comentario' },
  diaryComments: { en: 'Diary comments', es: 'Comentarios del diario' },

  planAllergyAlert: {
    en: 'Have this plan reviewed for a new allergy',
    es: 'Pide que revisen este plan por una alergia nueva',
  },

  time: { en: 'Time', es: 'Hora' },
  durationMin: { en: 'Length (min)', es: 'Duración (min)' },
  note: { en: 'Note', es: 'Nota' },

  privateNotesWarning: {
    en: 'For the practice only. Do not hand these pages to the patient.',
    es: 'Solo para la consulta. No entregues estas páginas al paciente.',
  },
} satisfies Record<string, LocalizedText>;

export const SOURCE_NAMES: Record<Measurement['source'], LocalizedText> = {
  visit: { en: 'Visit', es: 'Cita' },
  scale: { en: 'Scale', es: 'Báscula' },
};

/** Returns a column header such as "Protein (g)". */
export function buildUnitHeader(name: LocalizedText, unit: string): LocalizedText {
  return unit ? { en: `${name.en} (${unit})`, es: `${name.es} (${unit})` } : name;
}

export function getNutrientHeader(nutrient: Nutrient): LocalizedText {
  return buildUnitHeader(NUTRIENT_NAMES[nutrient], NUTRIENT_UNITS[nutrient]);
}
