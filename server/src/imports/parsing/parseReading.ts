import type { ImportAttribute } from '@mesura/domain/imports';
import type { LocalizedText } from '@mesura/domain/language';
import { calculateBmi, measurementInputSchema, METRIC_RANGES } from '@mesura/domain/measurements';
import { isInRange, roundHalfUp } from '@mesura/domain/numbers';
import { validateInput } from '@mesura/domain/validation';
import type { Reading, ReadingSeries } from '../parsedFile';
import { CAUSES, describeCell, logProblem, OUTCOMES } from '../problems';
import type { SheetRow } from '../reading/sheet';
import { parseTimeOfDay } from './dates';
import { parseQuantity } from './quantities';
import type { RowContext } from './rowContext';
import { getCell, type Table } from './table';

const SCALE_SOURCE = /scale|b[aá]scula/i;

/** A height in inches is below this number, which in centimetres is the height of a small child. */
const MAX_HEIGHT_INCHES = 96;
const SMALL_CHILD_BMI_RANGE = { ...METRIC_RANGES.bmi, max: 50 };

const metricsSchema = measurementInputSchema.omit({ date: true }).extend({
  weightKg: measurementInputSchema.shape.weightKg.nullable(),
  heightCm: measurementInputSchema.shape.heightCm.nullable(),
});

type Metrics = Record<keyof typeof metricsSchema.shape, number | null>;

export interface RowMeasurement {
  reading?: Reading;
  undatedHeightCm?: number | null;
}

function readQuantity(table: Table, row: SheetRow, attribute: ImportAttribute): number | null {
  const text = getCell(table, row, attribute);
  const unit = table.columnsByAttribute[attribute]?.unit;
  const value = text && unit ? parseQuantity(text, unit) : null;
  // openScale writes 0.0 for a value that it did not measure.
  return value === 0 ? null : value;
}

/** Multiplies by 100 a value below `limit`: a height in metres, or a percentage that Excel stores as a fraction. */
function scaleHundredths(value: number | null, limit: number): number | null {
  return value !== null && value < limit ? roundHalfUp(value * 100, 2) : value;
}

function readMetrics(table: Table, row: SheetRow): Metrics {
  const weightKg = readQuantity(table, row, 'weight');
  const fatMassKg = readQuantity(table, row, 'fatMass');
  const fatMassPct = fatMassKg !== null && weightKg ? roundHalfUp((fatMassKg / weightKg) * 100, 1) : null;
  return {
    weightKg,
    heightCm: scaleHundredths(readQuantity(table, row, 'height'), 3),
    waistCm: readQuantity(table, row, 'waist'),
    hipCm: readQuantity(table, row, 'hip'),
    bodyFatPct: scaleHundredths(readQuantity(table, row, 'bodyFat'), 1) ?? fatMassPct,
  };
}

/** Pounds and inches read as kilograms and centimetres can each be in range, but their BMI is not. */
function hasWrongUnits({ columnsByAttribute: { weight, height } }: Table, weightKg: number, heightCm: number): boolean {
  const isUnitAssumed = Boolean(weight?.isUnitAssumed || height?.isUnitAssumed);
  const bmiRange = heightCm < MAX_HEIGHT_INCHES ? SMALL_CHILD_BMI_RANGE : METRIC_RANGES.bmi;
  return isUnitAssumed && !isInRange(calculateBmi(weightKg, heightCm), bmiRange);
}

/** Returns what `row` measures, and logs why its measurement is skipped if it is. */
export function parseReading(row: SheetRow, { table, dates, log }: RowContext): RowMeasurement {
  const logSkip = (...cause: (LocalizedText | string)[]) =>
    logProblem(log, row.number, ...cause, OUTCOMES.measurementSkipped);
  const dateText = getCell(table, row, 'date');
  const { date, error: dateError } = dates.date.get(dateText) ?? {};
  const metrics = readMetrics(table, row);
  const result = validateInput(metricsSchema, metrics, log.language);
  if (dateError || !result.success) {
    const fields = result.success ? {} : result.fields;
    const errors = [
      ['date', dateError],
      ['weight', fields.weightKg],
      ['height', fields.heightCm],
      ['waist', fields.waistCm],
      ['hip', fields.hipCm],
      [getCell(table, row, 'bodyFat') ? 'bodyFat' : 'fatMass', fields.bodyFatPct],
    ] as const;
    for (const [attribute, error] of errors) {
      if (error) {
        logSkip(describeCell(attribute, getCell(table, row, attribute)), error);
      }
    }
    return {};
  }

  const { weightKg, heightCm, waistCm, hipCm, bodyFatPct } = metrics;
  if (weightKg === null) {
    if (date || Object.values(metrics).some(Boolean)) {
      logSkip(CAUSES.noWeight);
    }
    return { undatedHeightCm: heightCm };
  }
  if (!date) {
    logSkip(CAUSES.noDate);
    return {};
  }
  if (heightCm !== null && hasWrongUnits(table, weightKg, heightCm)) {
    logSkip(CAUSES.implausibleBmi);
    return {};
  }
  const source = SCALE_SOURCE.test(getCell(table, row, 'source')) ? 'scale' : 'visit';
  const secondOfDay = parseTimeOfDay(getCell(table, row, 'time') || dateText);
  return {
    reading: { rowNumber: row.number, date, secondOfDay, source, weightKg, heightCm, waistCm, hipCm, bodyFatPct },
  };
}

export function collectMeasurements(rows: RowMeasurement[]): ReadingSeries {
  const readings = rows
    .flatMap(({ reading }) => reading ?? [])
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) ||
        first.secondOfDay - second.secondOfDay ||
        first.rowNumber - second.rowNumber,
    );
  return { readings, undatedHeightCm: rows.find(({ undatedHeightCm }) => undatedHeightCm)?.undatedHeightCm ?? null };
}
