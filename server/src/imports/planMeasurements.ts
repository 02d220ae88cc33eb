import { groupBy } from '@mesura/domain/collections';
import type { CalendarDate } from '@mesura/domain/dates';
import type { ImportedMeasurement } from '@mesura/domain/imports';
import { calculateBmi } from '@mesura/domain/measurements';
import type { Reading, ReadingSeries } from './parsedFile';
import { CAUSES, logProblem, OUTCOMES, type ProblemLog } from './problems';

export type KnownMeasurement = Omit<ImportedMeasurement, 'bmi' | 'source'>;

export interface MeasurementHistory {
  current: KnownMeasurement[];
  /** The values that the nutritionist has since corrected or removed. */
  revised: KnownMeasurement[];
}

export interface MeasurementPlan {
  measurements: ImportedMeasurement[];
  existingCount: number;
  inferredHeightCount: number;
  /** A reading has no height, and neither the file nor the record has one. */
  needsHeight: boolean;
}

interface DatedHeight {
  date: CalendarDate;
  heightCm: number | null;
}

/** The key omits the height, because an inferred height changes as the record gains measurements. */
function getMeasurementKey({ date, weightKg, waistCm, hipCm, bodyFatPct }: Reading | KnownMeasurement): string {
  return [date, weightKg, waistCm, hipCm, bodyFatPct].join();
}

/** Returns a function that finds the height nearest to a date. It must be called with dates in ascending order. */
function createHeightFinder(candidates: DatedHeight[]): (date: CalendarDate) => number | null {
  const heights = candidates
    .filter(({ heightCm }) => heightCm !== null)
    .map(({ date, heightCm }) => ({ time: Date.parse(date), heightCm }))
    .sort((first, second) => first.time - second.time);
  let nearestIndex = 0;
  return (date) => {
    const getDistance = (index: number) => Math.abs((heights[index]?.time ?? Infinity) - Date.parse(date));
    while (nearestIndex + 1 < heights.length && getDistance(nearestIndex + 1) <= getDistance(nearestIndex)) {
      nearestIndex += 1;
    }
    return heights[nearestIndex]?.heightCm ?? null;
  };
}

/** Selects the readings that the record lacks, and gives each a height and a BMI. */
export function planMeasurements(
  { readings, undatedHeightCm }: ReadingSeries,
  history: MeasurementHistory,
  enteredHeightCm: number | undefined,
  log: ProblemLog,
): MeasurementPlan {
  const unmatchedByKey = groupBy(history.current, getMeasurementKey);
  const revisedByKey = groupBy(history.revised, getMeasurementKey);
  const findNearestHeight = createHeightFinder([...history.current, ...readings]);
  const plan: MeasurementPlan = { measurements: [], existingCount: 0, inferredHeightCount: 0, needsHeight: false };

  for (const reading of readings) {
    const key = getMeasurementKey(reading);
    // A stored measurement matches one reading, so two equal readings of a day are both kept.
    if (unmatchedByKey.get(key)?.pop()) {
      plan.existingCount += 1;
      continue;
    }
    const { rowNumber, date, weightKg, waistCm, hipCm, bodyFatPct, source } = reading;
    const knownHeightCm = reading.heightCm ?? findNearestHeight(date) ?? undatedHeightCm;
    const heightCm = knownHeightCm ?? enteredHeightCm;
    plan.needsHeight ||= knownHeightCm === null;
    // A reading that was removed for a wrong height can be imported again, but only with an explicit new height.
    const isHeightInferred = reading.heightCm === null && knownHeightCm !== null;
    if (heightCm === undefined) {
      logProblem(log, rowNumber, CAUSES.noHeight, OUTCOMES.measurementSkipped);
    } else if (revisedByKey.get(key)?.some((revised) => isHeightInferred || revised.heightCm === heightCm)) {
      logProblem(log, rowNumber, CAUSES.revisedMeasurement, OUTCOMES.measurementSkipped);
    } else {
      const bmi = calculateBmi(weightKg, heightCm);
      plan.measurements.push({ date, weightKg, heightCm, bmi, waistCm, hipCm, bodyFatPct, source });
      plan.inferredHeightCount += reading.heightCm === null ? 1 : 0;
    }
  }
  return plan;
}
