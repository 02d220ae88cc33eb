import { type Appointment, APPOINTMENT_STATUS_NAMES } from '@mesura/domain/appointments';
import { formatTime, getCalendarDate } from '@mesura/domain/dates';
import { MEAL_NAMES, type NewDiaryEntry } from '@mesura/domain/diary';
import {
  ACTIVITY_LEVEL_NAMES,
  ALCOHOL_FREQUENCY_NAMES,
  CLINICAL_HISTORY_NAMES,
  describeAllergies,
  type Evaluation,
  getAllergies,
  HABIT_NAMES,
  HABIT_RANGES,
  SMOKING_STATUS_NAMES,
} from '@mesura/domain/evaluations';
import { type Goal, GOAL_STATUS_NAMES } from '@mesura/domain/goals';
import { formatMetricLabel, type Measurement, METRIC_NAMES, METRIC_RANGES, METRICS } from '@mesura/domain/measurements';
import { ENERGY_AND_MACROS, type Nutrients, OPTIONAL_NUTRIENTS } from '@mesura/domain/nutrients';
import type { Recommendation } from '@mesura/domain/recommendations';
import type { VisitNote } from '@mesura/domain/visits';
import { createFieldColumn, type CsvColumn } from '../../csv/csvTable';
import type { DayTotals } from '../diaryQueries';
import { buildUnitHeader, getNutrientHeader, LABELS, SOURCE_NAMES } from '../labels';

// A report and the practice's export share these columns.

const DATE_COLUMN = createFieldColumn(LABELS.date, 'date');

const AUTHOR_COLUMN = createFieldColumn(LABELS.author, 'authorName');

export const NUTRIENT_COLUMNS: CsvColumn<{ nutrients: Nutrients }>[] = (['kcal', ...OPTIONAL_NUTRIENTS] as const).map(
  (nutrient) => ({ header: getNutrientHeader(nutrient), getValue: ({ nutrients }) => nutrients[nutrient] }),
);

export const EVALUATION_COLUMNS: CsvColumn<Evaluation>[] = [
  DATE_COLUMN,
  AUTHOR_COLUMN,
  { header: HABIT_NAMES.mealsPerDay, getValue: ({ habits }) => habits.mealsPerDay },
  ...(['waterLitres', 'sleepHours'] as const).map((habit) => ({
    header: buildUnitHeader(HABIT_NAMES[habit], HABIT_RANGES[habit].unit),
    getValue: ({ habits }: Evaluation) => habits[habit],
  })),
  {
    header: HABIT_NAMES.activityLevel,
    getValue: ({ habits }) => habits.activityLevel && ACTIVITY_LEVEL_NAMES[habits.activityLevel],
  },
  { header: HABIT_NAMES.alcohol, getValue: ({ habits }) => habits.alcohol && ALCOHOL_FREQUENCY_NAMES[habits.alcohol] },
  { header: HABIT_NAMES.smoking, getValue: ({ habits }) => habits.smoking && SMOKING_STATUS_NAMES[habits.smoking] },
  { header: HABIT_NAMES.notes, getValue: ({ habits }) => habits.notes },
  { header: CLINICAL_HISTORY_NAMES.conditions, getValue: ({ clinicalHistory }) => clinicalHistory.conditions },
  { header: CLINICAL_HISTORY_NAMES.medications, getValue: ({ clinicalHistory }) => clinicalHistory.medications },
  {
    header: CLINICAL_HISTORY_NAMES.allergies,
    getValue: ({ clinicalHistory }, { language }) =>
      describeAllergies(getAllergies(clinicalHistory), language) ?? LABELS.notRecorded,
  },
  { header: CLINICAL_HISTORY_NAMES.notes, getValue: ({ clinicalHistory }) => clinicalHistory.notes },
];

export const MEASUREMENT_COLUMNS: CsvColumn<Measurement>[] = [
  DATE_COLUMN,
  ...METRICS.map((metric) =>
    createFieldColumn(buildUnitHeader(METRIC_NAMES[metric], METRIC_RANGES[metric].unit), metric),
  ),
  { header: LABELS.source, getValue: ({ source }) => SOURCE_NAMES[source] },
];

export const GOAL_COLUMNS: CsvColumn<Goal>[] = [
  { header: LABELS.metric, getValue: ({ metric }, { language }) => formatMetricLabel(metric, language) },
  createFieldColumn(LABELS.startValue, 'startValue'),
  createFieldColumn(LABELS.goal, 'targetValue'),
  createFieldColumn(LABELS.latestValue, 'latestValue'),
  createFieldColumn(LABELS.progressPct, 'progressPct'),
  createFieldColumn(LABELS.startDate, 'startDate'),
  createFieldColumn(LABELS.deadline, 'deadline'),
  { header: LABELS.status, getValue: ({ status }) => GOAL_STATUS_NAMES[status] },
];

export const DIARY_ENTRY_COLUMNS: CsvColumn<NewDiaryEntry & { nutrients: Nutrients }>[] = [
  DATE_COLUMN,
  { header: LABELS.meal, getValue: ({ meal }) => MEAL_NAMES[meal] },
  createFieldColumn(LABELS.food, 'foodName'),
  createFieldColumn(LABELS.grams, 'grams'),
  ...NUTRIENT_COLUMNS,
];

export const DAY_TOTALS_COLUMNS: CsvColumn<DayTotals>[] = [
  DATE_COLUMN,
  ...ENERGY_AND_MACROS.map((nutrient) => createFieldColumn(getNutrientHeader(nutrient), nutrient)),
  createFieldColumn(LABELS.targetKcal, 'targetKcal'),
  createFieldColumn(LABELS.waterMl, 'waterMl'),
];

export const RECOMMENDATION_COLUMNS: CsvColumn<Recommendation>[] = [
  { header: LABELS.date, getValue: ({ publishedAt }, { timeZone }) => getCalendarDate(publishedAt, timeZone) },
  AUTHOR_COLUMN,
  createFieldColumn(LABELS.title, 'title'),
  createFieldColumn(LABELS.text, 'body'),
];

export const APPOINTMENT_COLUMNS: CsvColumn<Pick<Appointment, 'startsAt' | 'durationMin' | 'status' | 'note'>>[] = [
  { header: LABELS.date, getValue: ({ startsAt }, { timeZone }) => getCalendarDate(startsAt, timeZone) },
  { header: LABELS.time, getValue: ({ startsAt }, { timeZone }) => formatTime(startsAt, timeZone) },
  createFieldColumn(LABELS.durationMin, 'durationMin'),
  { header: LABELS.status, getValue: ({ status }) => APPOINTMENT_STATUS_NAMES[status] },
  createFieldColumn(LABELS.note, 'note'),
];

/** The columns of a visit note or a diary comment. */
export const DATED_TEXT_COLUMNS: CsvColumn<Pick<VisitNote, 'date' | 'authorName' | 'body'>>[] = [
  DATE_COLUMN,
  AUTHOR_COLUMN,
  createFieldColumn(LABELS.text, 'body'),
];
