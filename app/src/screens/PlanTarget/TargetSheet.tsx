import { type PlanTarget, TARGET_KCAL_RANGE } from '@mesura/domain/diary';
import { describeMacros } from '@mesura/domain/plans';
import type { PropsWithChildren } from 'react';
import { DateField, FormSheet, NumberField, Sheet, Spinner } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePatientId } from '../../hooks/usePatientId';
import { useSetTarget } from '../../hooks/useTargets';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { EnergyCalculator } from './EnergyCalculator';
import { MacroFields } from './MacroFields';
import { useTargetForm } from './useTargetForm';
import { type TargetSources, useTargetSources } from './useTargetSources';

interface TargetSheetProps extends PropsWithChildren {
  /** Hides the start date field. */
  startsToday?: boolean;
  onSaved?(target: PlanTarget): void;
  onClose(): void;
}

function TargetFormSheet({
  sources,
  startsToday,
  onSaved,
  onClose,
  children,
}: TargetSheetProps & { sources: TargetSources }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const id = useClientId();
  const { mutateAsync: setTarget } = useSetTarget(usePatientId());
  const { form, inputs, result, macroGrams } = useTargetForm(sources, async (input) => {
    const target = await setTarget({ ...input, id });
    onSaved?.(target);
    onClose();
  });
  return (
    <FormSheet form={form} title={t('targets.title')} onClose={onClose} footer={children}>
      <NumberField
        control={form.control}
        name="dailyKcal"
        label={t('targets.dailyKcal')}
        hint={macroGrams ? describeMacros(macroGrams, language) : t('targets.dailyKcalHint')}
        range={TARGET_KCAL_RANGE}
      />
      <EnergyCalculator form={form} inputs={inputs} result={result} measurementDate={sources.measurementDate} />
      <MacroFields form={form} grams={macroGrams} />
      {!startsToday && (
        <DateField
          control={form.control}
          name="startDate"
          label={t('targets.startDate')}
          hint={t('targets.startDateHint')}
        />
      )}
    </FormSheet>
  );
}

/** Sets the dated target that the diary and the meal plan share. `children` appear under the submit button. */
export function TargetSheet(props: TargetSheetProps) {
  const { t } = useTranslation();
  const sources = useTargetSources();
  return sources ? (
    <TargetFormSheet {...props} sources={sources} />
  ) : (
    <Sheet title={t('targets.title')} onClose={props.onClose}>
      <Spinner />
    </Sheet>
  );
}
