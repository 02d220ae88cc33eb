import { type Appointment, findOpenDate, resolveClockTime } from '@mesura/domain/appointments';
import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { type Measurement, measurementInputSchema } from '@mesura/domain/measurements';
import { clockTimeSchema } from '@mesura/domain/practices';
import { recommendationInputSchema } from '@mesura/domain/recommendations';
import { calendarDateSchema } from '@mesura/domain/validation';
import { visitOutcomeSchema } from '@mesura/domain/visits';
import { useState } from 'react';
import * as z from 'zod';
import { usePractice } from '../../auth/useAccount';
import { useOverlay, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePracticeToday } from '../../hooks/useClock';
import { useFinishVisit } from '../../hooks/useVisits';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useJumpConfirmation } from '../Measurements';

const DEFAULT_FOLLOW_UP_DAYS = 14;

const INITIALLY_BLANK_METRICS = ['weightKg', 'waistCm', 'hipCm', 'bodyFatPct'] as const;

interface FormValues extends Partial<Record<(typeof INITIALLY_BLANK_METRICS)[number] | 'heightCm', number | null>> {
  prefilledHeightCm: number | null;
  note: string;
  hasRecommendation: boolean;
  title: string;
  body: string;
  hasNextVisit: boolean;
  date: string;
  time: string;
}

/** Parses the form's values with `schema` when `isIncluded` accepts them, and gives `null` otherwise. */
function createSectionSchema<Output>(schema: z.ZodType<Output>, isIncluded: (values: FormValues) => boolean) {
  return z.preprocess((values: FormValues) => (isIncluded(values) ? values : null), schema.nullable());
}

function hasTypedMeasurement(values: FormValues): boolean {
  const hasNewHeight = values.heightCm !== null && values.heightCm !== values.prefilledHeightCm;
  return hasNewHeight || INITIALLY_BLANK_METRICS.some((metric) => typeof values[metric] === 'number');
}

const measurementSection = createSectionSchema(measurementInputSchema.omit({ date: true }), hasTypedMeasurement);
const noteSection = createSectionSchema(visitOutcomeSchema.pick({ note: true }), ({ note }) => note !== '');
const recommendationSection = createSectionSchema(recommendationInputSchema, (values) => values.hasRecommendation);
const nextStartSection = createSectionSchema(
  z.object({ date: calendarDateSchema, time: clockTimeSchema }),
  (values) => values.hasNextVisit,
);

const formSchema = measurementSection
  .transform((measurement) => ({ measurement }))
  .and(noteSection.transform((section) => ({ note: section?.note })))
  .and(recommendationSection.transform((recommendation) => ({ recommendation })))
  .and(nextStartSection.transform((nextStart) => ({ nextStart })));

export function useFinishVisitForm(appointment: Appointment, measurements: Measurement[], onClose: () => void) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const practice = usePractice();
  const today = usePracticeToday();
  const id = useClientId();
  const confirmJumps = useJumpConfirmation();
  const { mutateAsync: finishVisit } = useFinishVisit(appointment);
  const visitDate = getCalendarDate(appointment.startsAt, practice.timeZone);
  const latestHeightCm = measurements.at(-1)?.heightCm ?? null;
  const [defaultValues] = useState<FormValues>(() => ({
    weightKg: null,
    heightCm: latestHeightCm,
    prefilledHeightCm: latestHeightCm,
    waistCm: null,
    hipCm: null,
    bodyFatPct: null,
    note: '',
    hasRecommendation: false,
    title: '',
    body: '',
    hasNextVisit: false,
    date: findOpenDate(practice, addCalendarDays(today, DEFAULT_FOLLOW_UP_DAYS), new Date()),
    time: '',
  }));

  async function saveOutcome({ nextStart, ...outcome }: z.output<typeof formSchema>) {
    if (outcome.measurement && !(await confirmJumps({ ...outcome.measurement, date: visitDate }, measurements))) {
      return;
    }
    const nextVisit = nextStart && {
      startsAt: resolveClockTime(nextStart.date, nextStart.time, practice.timeZone).toISOString(),
      durationMin: appointment.durationMin,
    };
    await finishVisit({ ...outcome, nextVisit, id });
    onClose();
    showToast({ message: t('visits.finish.finished') });
  }

  return { visitDate, form: useSchemaForm({ schema: formSchema, defaultValues, onSubmit: saveOutcome }) };
}

export type FinishVisitControl = ReturnType<typeof useFinishVisitForm>['form']['control'];
