import type { TargetInput } from '@mesura/domain/diary';
import {
  ACTIVITY_FACTORS,
  buildEnergyInputs,
  calculateMacroGrams,
  estimateEnergy,
  expressMacroGrams,
  getDefaultMacroPercentages,
  listApplicableEquations,
  targetFormSchema,
  type TargetFormValues,
} from '@mesura/domain/energy';
import { roundHalfUp } from '@mesura/domain/numbers';
import { useEffect } from 'react';
import { type SchemaForm, useSchemaForm } from '../../components';
import type { TargetSources } from './useTargetSources';

export type TargetForm = SchemaForm<TargetFormValues, TargetFormValues>;

/** An existing target is kept until the nutritionist chooses an equation. */
function buildDefaultValues({ today, fileInputs, currentTarget }: TargetSources): Partial<TargetFormValues> {
  const { activityLevel = null, weightKg = null, ageYears } = fileInputs;
  const macroUnit = 'percent';
  return {
    startDate: today,
    dailyKcal: currentTarget?.dailyKcal,
    equation: currentTarget ? null : listApplicableEquations(fileInputs)[0],
    lifeStage: 'none',
    activityLevel,
    activityFactor: activityLevel && ACTIVITY_FACTORS[activityLevel],
    weightKg,
    macroUnit,
    macros: currentTarget
      ? expressMacroGrams(currentTarget, { ...currentTarget, macroUnit, weightKg })
      : getDefaultMacroPercentages(ageYears),
  };
}

/** A target form whose `dailyKcal` follows the calculator whenever the calculator's result changes. */
export function useTargetForm(sources: TargetSources, onSubmit: (target: TargetInput) => Promise<void>) {
  const form: TargetForm = useSchemaForm({
    schema: targetFormSchema,
    defaultValues: buildDefaultValues(sources),
    onSubmit: (values) =>
      onSubmit({
        startDate: values.startDate,
        dailyKcal: values.dailyKcal,
        ...calculateMacroGrams(values.macros, values),
      }),
  });
  const { setValue, getValues, clearErrors } = form;
  const values = form.watch();
  const inputs = buildEnergyInputs(sources.fileInputs, values);
  const result = values.equation && estimateEnergy(values.equation, inputs);
  const suggestedKcal =
    result?.status === 'estimated' ? roundHalfUp(result.totalKcal + (values.adjustmentKcal || 0)) : null;

  useEffect(() => {
    setValue('activityFactor', values.activityLevel && ACTIVITY_FACTORS[values.activityLevel]);
  }, [setValue, values.activityLevel]);

  useEffect(() => {
    if (values.lifeStage !== 'none') {
      setValue('equation', 'nasem');
    }
  }, [setValue, values.lifeStage]);

  useEffect(() => {
    if (suggestedKcal === null) {
      return undefined;
    }
    setValue('dailyKcal', suggestedKcal);
    clearErrors('dailyKcal');
    return () => {
      // An estimate that no longer applies must not stay in the field. A typed figure stays.
      if (getValues('equation') && getValues('dailyKcal') === suggestedKcal) {
        setValue('dailyKcal', NaN);
      }
    };
  }, [setValue, getValues, clearErrors, suggestedKcal]);

  const macroGrams = values.dailyKcal ? calculateMacroGrams(values.macros, values) : null;
  return { form, inputs, result, macroGrams };
}
