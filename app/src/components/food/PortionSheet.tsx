import { GRAMS_RANGE, type Serving, servingSchema } from '@mesura/domain/diary';
import type { Portion } from '@mesura/domain/foods';
import { isInRange } from '@mesura/domain/numbers';
import { ENERGY_AND_MACROS, formatNutrient, NUTRIENT_NAMES, scaleNutrients } from '@mesura/domain/nutrients';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, FormSheet, NumberField, type SheetProps, useSchemaForm } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { PortionPicker } from './PortionPicker';

const amountSchema = servingSchema.pick({ grams: true });

interface PortionSheetProps extends Pick<SheetProps, 'onClose' | 'footer' | 'children'> {
  serving: Serving;
  submitLabel?: string;
  /** Whether a field in `children` has an unsaved change. */
  hasDirtyChildren?: boolean;
  /** The sheet closes once this resolves. */
  onSubmit(serving: Serving): unknown;
}

/** Edits the size of a serving, in a household portion or in grams. */
export function PortionSheet({ serving, hasDirtyChildren, onSubmit, children, ...sheetProps }: PortionSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { food } = serving;
  const [portion, setPortion] = useState(serving.portion ?? food.portions[0] ?? null);
  const form = useSchemaForm({
    schema: amountSchema,
    defaultValues: { grams: serving.grams },
    async onSubmit({ grams }) {
      await onSubmit({ food, grams, portion });
      sheetProps.onClose();
    },
  });
  const typedGrams = form.watch('grams');
  const nutrients = isInRange(typedGrams, GRAMS_RANGE) ? scaleNutrients(food.per100g, typedGrams) : null;

  function changePortion(nextPortion: Portion, grams: number) {
    setPortion(nextPortion);
    form.setValue('grams', grams, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      {...sheetProps}
      form={{ ...form, isDirty: hasDirtyChildren || form.isDirty }}
      title={food.name[language]}
      worksOffline
    >
      <View style={layoutStyles.spacedRow}>
        {ENERGY_AND_MACROS.map((nutrient) => (
          <View key={nutrient} style={layoutStyles.shrink}>
            <AppText variant="heading" color={nutrient === 'kcal' ? 'accent' : 'text'}>
              {formatNutrient(nutrient, nutrients && nutrients[nutrient], language)}
            </AppText>
            <AppText variant="caption" color="muted">
              {NUTRIENT_NAMES[nutrient][language]}
            </AppText>
          </View>
        ))}
      </View>
      {portion && (
        <PortionPicker
          portions={food.portions}
          portion={portion}
          grams={nutrients ? typedGrams : 0}
          onChange={changePortion}
        />
      )}
      <NumberField control={form.control} name="grams" label={t('foods.amount')} range={GRAMS_RANGE} />
      {children}
    </FormSheet>
  );
}
