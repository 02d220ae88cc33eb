import type { CalendarDate } from '@mesura/domain/dates';
import {
  ACTIVITY_FACTOR_RANGE,
  ADJUSTMENT_RANGE,
  type EnergyInputs,
  type EnergyResult,
  GESTATION_WEEKS_RANGE,
  hasLifeStages,
  isInfant,
  LIFE_STAGES,
  listApplicableEquations,
  PRE_PREGNANCY_CLASSES,
} from '@mesura/domain/energy';
import { ACTIVITY_LEVEL_NAMES, ACTIVITY_LEVELS } from '@mesura/domain/evaluations';
import { ChoiceField, Columns, NumberField } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { EnergyCalculation } from './EnergyCalculation';
import type { TargetForm } from './useTargetForm';

interface EnergyCalculatorProps {
  form: TargetForm;
  inputs: EnergyInputs;
  /** `null` when no equation is selected. */
  result: EnergyResult | null;
  measurementDate: CalendarDate | undefined;
}

function LifeStageFields({ form: { control, watch } }: { form: TargetForm }) {
  const { t } = useTranslation();
  const stageOptions = LIFE_STAGES.map((value) => ({ value, label: t(`targets.lifeStages.${value}`) }));
  const classOptions = PRE_PREGNANCY_CLASSES.map((value) => ({
    value,
    label: t(`targets.prePregnancyClasses.${value}`),
  }));
  return (
    <>
      <ChoiceField control={control} name="lifeStage" label={t('targets.lifeStage')} options={stageOptions} />
      {watch('lifeStage') === 'pregnancy' && (
        <>
          <NumberField
            control={control}
            name="gestationWeeks"
            label={t('targets.gestationWeeks')}
            range={GESTATION_WEEKS_RANGE}
          />
          <ChoiceField
            control={control}
            name="prePregnancyClass"
            label={t('targets.inputs.prePregnancyClass')}
            options={classOptions}
          />
        </>
      )}
    </>
  );
}

export function EnergyCalculator({ form, inputs, result, measurementDate }: EnergyCalculatorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, watch } = form;
  const equationOptions = listApplicableEquations(inputs).map((value) => ({
    value,
    label: t(`targets.equations.${value}`),
  }));
  const activityOptions = ACTIVITY_LEVELS.map((value) => ({ value, label: ACTIVITY_LEVEL_NAMES[value][language] }));
  const equation = watch('equation');
  return (
    <>
      <ChoiceField
        control={control}
        name="equation"
        label={t('targets.equation')}
        hint={equation ? t(`targets.populations.${equation}`) : undefined}
        options={equationOptions}
        isClearable
      />
      {result && (
        <>
          <EnergyCalculation
            result={result}
            adjustmentKcal={watch('adjustmentKcal') || 0}
            measurementDate={measurementDate}
          />
          {!isInfant(inputs.ageYears) && (
            <ChoiceField
              control={control}
              name="activityLevel"
              label={t('targets.activityLevel')}
              options={activityOptions}
            />
          )}
          <Columns minWidth={130}>
            {equation !== 'nasem' && (
              <NumberField
                control={control}
                name="activityFactor"
                label={t('targets.activityFactor')}
                range={ACTIVITY_FACTOR_RANGE}
              />
            )}
            <NumberField
              control={control}
              name="adjustmentKcal"
              label={t('targets.adjustment')}
              placeholder={t('targets.adjustmentExample')}
              range={ADJUSTMENT_RANGE}
            />
          </Columns>
          {hasLifeStages(inputs) && <LifeStageFields form={form} />}
        </>
      )}
    </>
  );
}
