import { calculateAge, type CalendarDate } from '../dates';
import type { Measurement } from '../measurements';
import { roundHalfUp } from '../numbers';
import type { Patient, Sex } from '../patients';

export const ADULT_AGE = 19;

type BmiClass = 'underweight' | 'normal' | 'overweight' | 'obesity1' | 'obesity2' | 'obesity3';

type RiskClass = 'notIncreased' | 'healthy' | 'increased' | 'substantiallyIncreased' | 'high';

export type IndicatorClass = BmiClass | RiskClass;

export interface AdultIndicator {
  kind: 'bmi' | 'waist' | 'waistToHip' | 'waistToHeight';
  date: CalendarDate;
  /** Rounded for display. The class follows the rounded value, so that the two never disagree on screen. */
  value: number;
  /** `null` where the source defines no class for this patient. */
  indicatorClass: IndicatorClass | null;
}

type BodyMeasurement = Pick<Measurement, 'date' | 'bmi' | 'heightCm' | 'waistCm' | 'hipCm'>;

type Assessment = (measurement: BodyMeasurement, sex: Sex | null) => AdultIndicator | null;

/** Ascending. Each class starts at its lower bound. */
type ClassBounds = [lowerBound: number, indicatorClass: IndicatorClass][];

const BMI_CLASSES: ClassBounds = [
  [0, 'underweight'],
  [18.5, 'normal'],
  [25, 'overweight'],
  [30, 'obesity1'],
  [35, 'obesity2'],
  [40, 'obesity3'],
];

const WAIST_TO_HEIGHT_CLASSES: ClassBounds = [
  [0.4, 'healthy'],
  [0.5, 'increased'],
  [0.6, 'high'],
];

const WAIST_TO_HEIGHT_BMI_LIMIT = 35;

// WHO's waist classes start above 80, 88, 94 and 102 cm, which is the next tenth of a rounded value.
const WAIST_CLASSES: Record<Sex, ClassBounds> = {
  female: [
    [0, 'notIncreased'],
    [80.1, 'increased'],
    [88.1, 'substantiallyIncreased'],
  ],
  male: [
    [0, 'notIncreased'],
    [94.1, 'increased'],
    [102.1, 'substantiallyIncreased'],
  ],
  other: [],
};

const WAIST_TO_HIP_CLASSES: Record<Sex, ClassBounds> = {
  female: [
    [0, 'notIncreased'],
    [0.85, 'substantiallyIncreased'],
  ],
  male: [
    [0, 'notIncreased'],
    [0.9, 'substantiallyIncreased'],
  ],
  other: [],
};

function classifyValue(value: number, bounds: ClassBounds): Pick<AdultIndicator, 'value' | 'indicatorClass'> {
  return { value, indicatorClass: bounds.findLast(([lowerBound]) => value >= lowerBound)?.[1] ?? null };
}

const assessBmi: Assessment = ({ date, bmi }) => ({ kind: 'bmi', date, ...classifyValue(bmi, BMI_CLASSES) });

const assessWaist: Assessment = ({ date, waistCm }, sex) => {
  const bounds = sex ? WAIST_CLASSES[sex] : [];
  return waistCm ? { kind: 'waist', date, ...classifyValue(roundHalfUp(waistCm, 1), bounds) } : null;
};

const assessWaistToHip: Assessment = ({ date, waistCm, hipCm }, sex) => {
  const bounds = sex ? WAIST_TO_HIP_CLASSES[sex] : [];
  return waistCm && hipCm
    ? { kind: 'waistToHip', date, ...classifyValue(roundHalfUp(waistCm / hipCm, 2), bounds) }
    : null;
};

const assessWaistToHeight: Assessment = ({ date, waistCm, heightCm, bmi }) => {
  const bounds = bmi < WAIST_TO_HEIGHT_BMI_LIMIT ? WAIST_TO_HEIGHT_CLASSES : [];
  return waistCm ? { kind: 'waistToHeight', date, ...classifyValue(roundHalfUp(waistCm / heightCm, 2), bounds) } : null;
};

/** A patient without a birth date is not known to be an adult. */
export function isKnownAdult(birthDate: CalendarDate | null, date: CalendarDate): boolean {
  return birthDate !== null && calculateAge(birthDate, date) >= ADULT_AGE;
}

/** Takes each indicator from the latest measurement that has its inputs, if the patient was an adult by then. */
export function listAdultIndicators(
  measurements: readonly BodyMeasurement[],
  { birthDate, sex }: Pick<Patient, 'birthDate' | 'sex'>,
): AdultIndicator[] {
  return [assessBmi, assessWaist, assessWaistToHip, assessWaistToHeight]
    .flatMap((assessMeasurement) => {
      const latest = measurements.findLast((measurement) => assessMeasurement(measurement, sex) !== null);
      return (latest && assessMeasurement(latest, sex)) ?? [];
    })
    .filter(({ date }) => isKnownAdult(birthDate, date));
}
