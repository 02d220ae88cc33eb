import type { CalendarDate } from '@mesura/domain/dates';
import {
  calculateBmi,
  formatMetricValue,
  measurementInputSchema,
  type Metric,
  METRIC_RANGES,
} from '@mesura/domain/measurements';
import { calendarDateSchema } from '@mesura/domain/validation';
import { useState } from 'react';
import { type Control, type Path, useController, useWatch } from 'react-hook-form';
import { Button, Columns, NumberField, Pill } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { SkinfoldSheet } from './SkinfoldSheet';
import { styles } from './styles';

type InputMetric = Exclude<Metric, 'bmi'>;

type MetricValues = Partial<Record<InputMetric, number | null>>;

interface MeasurementFieldsProps<Values extends MetricValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The day of the measurement, which gives the age for skinfold equations. It may be blank or half-typed. */
  date: CalendarDate | null;
}

const bmiInputSchema = measurementInputSchema.pick({ weightKg: true, heightCm: true });

/** The values of a measurement, with its BMI as they are typed and the skinfold calculator. */
export function MeasurementFields<Values extends MetricValues, Output>({
  control,
  date,
}: MeasurementFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const { field: bodyFatField } = useController({ control, name: 'bodyFatPct' as Path<Values> });
  const bmiInput = bmiInputSchema.safeParse(useWatch({ control })).data;
  const bmiText = bmiInput && formatMetricValue('bmi', calculateBmi(bmiInput.weightKg, bmiInput.heightCm), language);
  const validDate = calendarDateSchema.safeParse(date).data;

  function renderField(metric: InputMetric) {
    return (
      <NumberField
        control={control}
        name={metric as Path<Values>}
        label={t(`measurements.metrics.${metric}`)}
        range={METRIC_RANGES[metric]}
        placeholder={metric in bmiInputSchema.shape ? undefined : t('measurements.optional')}
      />
    );
  }

  return (
    <>
      <Columns minWidth={120}>
        {renderField('weightKg')}
        {renderField('heightCm')}
      </Columns>
      <Pill
        tone={bmiText ? 'accent' : 'neutral'}
        label={bmiText ? t('measurements.bmiValue', { value: bmiText }) : t('measurements.bmiHint')}
      />
      <Columns minWidth={120}>
        {renderField('waistCm')}
        {renderField('hipCm')}
        {renderField('bodyFatPct')}
      </Columns>
      <Button
        variant="text"
        icon="calculator-variant-outline"
        label={t('measurements.skinfolds.title')}
        disabled={validDate === undefined}
        onPress={() => setIsCalculatorOpen(true)}
        style={styles.calculatorButton}
      />
      {isCalculatorOpen && validDate !== undefined && (
        <SkinfoldSheet date={validDate} onEstimate={bodyFatField.onChange} onClose={() => setIsCalculatorOpen(false)} />
      )}
    </>
  );
}
