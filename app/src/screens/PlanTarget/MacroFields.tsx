import {
  expressMacroGrams,
  MACRO_UNIT_RANGES,
  MACRO_UNITS,
  type MacroAmounts,
  type MacroUnit,
  NO_MACROS,
} from '@mesura/domain/energy';
import { formatNutrient, MACRONUTRIENTS, NUTRIENT_NAMES } from '@mesura/domain/nutrients';
import { ChipGroup, Columns, FieldFrame, NumberField } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import type { TargetForm } from './useTargetForm';

export function MacroFields({ form, grams }: { form: TargetForm; grams: MacroAmounts | null }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const values = form.watch();
  const unitOptions = MACRO_UNITS.map((value) => ({ value, label: t(`targets.macroUnits.${value}`) }));

  function changeUnit(macroUnit: MacroUnit) {
    form.setValue('macros', expressMacroGrams(grams ?? NO_MACROS, { ...values, macroUnit }));
    form.setValue('macroUnit', macroUnit);
  }

  return (
    <FieldFrame label={t('targets.macros')} hint={t('targets.macrosHint')}>
      {values.weightKg !== null && (
        <ChipGroup label={t('targets.macros')} options={unitOptions} value={values.macroUnit} onChange={changeUnit} />
      )}
      <Columns minWidth={104}>
        {MACRONUTRIENTS.map((name) => (
          <NumberField
            key={name}
            control={form.control}
            name={`macros.${name}`}
            label={NUTRIENT_NAMES[name][language]}
            range={MACRO_UNIT_RANGES[values.macroUnit]}
            placeholder={grams?.[name] ? t('targets.remainder') : undefined}
            hint={formatNutrient(name, grams && grams[name], language)}
          />
        ))}
      </Columns>
    </FieldFrame>
  );
}
