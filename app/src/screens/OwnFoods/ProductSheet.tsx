import { ALLERGEN_NAMES, ALLERGENS } from '@mesura/domain/allergens';
import { GRAMS_RANGE } from '@mesura/domain/diary';
import { ENERGY_AND_MACROS, NUTRIENT_NAMES, PER_100G_GRAMS_RANGE, PER_100G_KCAL_RANGE } from '@mesura/domain/nutrients';
import { type Product, productSchema } from '@mesura/domain/plans';
import {
  AppText,
  Checkbox,
  ChoiceField,
  Columns,
  FormSheet,
  MultiChoiceField,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useFoodGroupField } from './useFoodGroupField';

interface ProductSheetProps {
  product: Partial<Product>;
  onSubmit(product: Product): unknown;
  onClose(): void;
}

export function ProductSheet({ product, onSubmit, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const groupField = useFoodGroupField();
  const form = useSchemaForm({ schema: productSchema, defaultValues: product, onSubmit });
  const { control } = form;
  const hasAllergenData = Array.isArray(form.watch('allergens'));
  return (
    <FormSheet form={form} title={product.name || t('planEditor.ownFoods.create.product')} onClose={onClose}>
      <TextField control={control} name="name" label={t('planEditor.name')} />
      <NumberField
        control={control}
        name="servingGrams"
        label={t('planEditor.ownFoods.servingGrams')}
        range={GRAMS_RANGE}
      />
      <AppText role="heading" variant="strong">
        {t('planEditor.ownFoods.per100g')}
      </AppText>
      <Columns minWidth={115}>
        {ENERGY_AND_MACROS.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={`per100g.${name}`}
            label={NUTRIENT_NAMES[name][language]}
            range={name === 'kcal' ? PER_100G_KCAL_RANGE : PER_100G_GRAMS_RANGE}
          />
        ))}
      </Columns>
      <Checkbox
        label={t('planEditor.ownFoods.allergensKnown')}
        isChecked={hasAllergenData}
        onChange={(isChecked) => form.setValue('allergens', isChecked ? [] : null, { shouldDirty: true })}
      />
      {hasAllergenData && (
        <MultiChoiceField
          control={control}
          name="allergens"
          label={t('planEditor.ownFoods.allergens')}
          hint={t('planEditor.ownFoods.allergensHint')}
          options={ALLERGENS.map((value) => ({ value, label: ALLERGEN_NAMES[value][language] }))}
        />
      )}
      <ChoiceField control={control} name="group" {...groupField} />
    </FormSheet>
  );
}
