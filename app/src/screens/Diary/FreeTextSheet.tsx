import {
  ENTRY_KCAL_RANGE,
  ENTRY_MACRO_RANGE,
  type FreeTextFood,
  freeTextFoodSchema,
  GRAMS_RANGE,
} from '@mesura/domain/diary';
import { MACRONUTRIENTS, NUTRIENT_NAMES } from '@mesura/domain/nutrients';
import { Columns, FormSheet, NumberField, type SheetProps, TextField, useSchemaForm } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface FreeTextSheetProps extends Omit<SheetProps, 'isFullHeight'> {
  defaultValues: Partial<FreeTextFood>;
  submitLabel?: string;
  /** Whether a field in `children` has an unsaved change. */
  hasDirtyChildren?: boolean;
  /** The sheet closes once this resolves. */
  onSubmit(food: FreeTextFood): Promise<unknown>;
}

export function FreeTextSheet({
  defaultValues,
  hasDirtyChildren,
  onSubmit,
  children,
  ...sheetProps
}: FreeTextSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm({
    schema: freeTextFoodSchema,
    defaultValues,
    onSubmit: (food) => onSubmit(food).then(sheetProps.onClose),
  });
  const { control } = form;
  return (
    <FormSheet {...sheetProps} form={{ ...form, isDirty: hasDirtyChildren || form.isDirty }} worksOffline>
      <TextField control={control} name="foodName" autoFocus={!defaultValues.foodName} label={t('diary.food')} />
      <Columns minWidth={120}>
        <NumberField
          control={control}
          name="grams"
          autoFocus={Boolean(defaultValues.foodName) && !defaultValues.grams}
          label={t('foods.amount')}
          range={GRAMS_RANGE}
        />
        <NumberField
          control={control}
          name="kcal"
          label={NUTRIENT_NAMES.kcal[language]}
          hint={t('diary.kcalHint')}
          range={ENTRY_KCAL_RANGE}
        />
      </Columns>
      <Columns minWidth={86}>
        {MACRONUTRIENTS.map((macronutrient) => (
          <NumberField
            key={macronutrient}
            control={control}
            name={macronutrient}
            label={NUTRIENT_NAMES[macronutrient][language]}
            placeholder={t('diary.optional')}
            range={ENTRY_MACRO_RANGE}
          />
        ))}
      </Columns>
      {children}
    </FormSheet>
  );
}
