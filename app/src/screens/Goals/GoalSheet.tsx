import { type Goal, GOAL_METRICS, goalInputSchema, type GoalMetric } from '@mesura/domain/goals';
import { findLatestValue, type Measurement, METRIC_RANGES } from '@mesura/domain/measurements';
import { useWatch } from 'react-hook-form';
import {
  ChipGroup,
  Columns,
  DateField,
  FieldFrame,
  FormSheet,
  LabelledValue,
  NumberField,
  useSchemaForm,
  VisibleToPatientPill,
} from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { useCreateGoal, useUpdateGoal } from '../../hooks/useGoals';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';

interface GoalSheetProps {
  /** The goal to edit. Without it the form adds one. */
  goal?: Goal;
  measurements: Measurement[];
  onClose(): void;
}

export function GoalSheet({ goal, measurements, onClose }: GoalSheetProps) {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const clientId = useClientId();
  const { mutateAsync: createGoal } = useCreateGoal(patientId);
  const { mutateAsync: updateGoal } = useUpdateGoal(patientId);
  const saveGoal = goal ? updateGoal : createGoal;
  const form = useSchemaForm({
    schema: goalInputSchema,
    defaultValues: goal ?? {
      metric: 'weightKg',
      startValue: findLatestValue(measurements, 'weightKg')?.value,
      targetValue: undefined,
      deadline: null,
    },
    onSubmit: (input) => saveGoal({ ...input, id: goal?.id ?? clientId }).then(onClose),
  });
  const { control, setValue } = form;
  const metric = useWatch({ control, name: 'metric' });
  const range = METRIC_RANGES[metric];

  function selectMetric(selectedMetric: GoalMetric) {
    setValue('metric', selectedMetric);
    // NaN shows as blank and fails validation; `undefined` would show the default value, which is the weight.
    setValue('startValue', findLatestValue(measurements, selectedMetric)?.value ?? NaN);
  }

  return (
    <FormSheet form={form} title={t(goal ? 'goals.edit' : 'goals.add')} onClose={onClose}>
      <VisibleToPatientPill />
      {goal ? (
        <LabelledValue label={t('measurements.metric')} value={t(`measurements.metrics.${metric}`)} />
      ) : (
        <FieldFrame label={t('measurements.metric')}>
          <ChipGroup
            label={t('measurements.metric')}
            options={GOAL_METRICS.map((value) => ({ value, label: t(`measurements.metrics.${value}`) }))}
            value={metric}
            onChange={selectMetric}
          />
        </FieldFrame>
      )}
      <Columns minWidth={120}>
        <NumberField control={control} name="startValue" label={t('goals.startValue')} range={range} />
        <NumberField control={control} name="targetValue" label={t('goals.targetValue')} range={range} />
      </Columns>
      <DateField
        control={control}
        name="deadline"
        label={t('goals.deadline')}
        hint={t('measurements.optional')}
        isClearable
      />
    </FormSheet>
  );
}
