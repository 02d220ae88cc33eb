import type { Serving } from '@mesura/domain/diary';
import type { Food } from '@mesura/domain/foods';
import { describeTotals, getServingAmount, type Recipe, recipeSchema, SERVING_COUNT_RANGE } from '@mesura/domain/plans';
import { useState } from 'react';
import {
  Button,
  ChoiceField,
  DividedList,
  FieldFrame,
  FormSheet,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components';
import { PortionSheet } from '../../components/food/PortionSheet';
import { ServingRow } from '../../components/food/ServingRow';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { PracticeFoodSearchSheet } from './PracticeFoodSearchSheet';
import { useFoodGroupField } from './useFoodGroupField';

interface RecipeSheetProps {
  recipe: Recipe;
  /** The practice's foods that can be ingredients. A recipe cannot contain another recipe. */
  products: Food[];
  onSubmit(recipe: Recipe): unknown;
  onClose(): void;
}

export function RecipeSheet({ recipe, products, onSubmit, onClose }: RecipeSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const groupField = useFoodGroupField();
  const [isSearching, setIsSearching] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const form = useSchemaForm({ schema: recipeSchema, defaultValues: recipe, onSubmit });
  const { control } = form;
  const { ingredients, servingCount } = form.watch() as Recipe;
  const openIngredient = openIndex === null ? undefined : ingredients[openIndex];
  const oneServing = ingredients.map((ingredient) => ({ ...ingredient, grams: ingredient.grams / servingCount }));
  const summary =
    ingredients.length > 0 && servingCount > 0
      ? t('planEditor.ownFoods.perServing', { totals: describeTotals(oneServing, language) })
      : undefined;

  function setIngredients(servings: Serving[]) {
    form.setValue('ingredients', servings, { shouldDirty: true, shouldValidate: form.errorMessage !== undefined });
  }

  function replaceOpenIngredient(replacements: Serving[]) {
    setIngredients(ingredients.flatMap((ingredient, index) => (index === openIndex ? replacements : ingredient)));
    setOpenIndex(null);
  }

  return (
    <FormSheet form={form} title={recipe.name || t('planEditor.ownFoods.create.recipe')} onClose={onClose}>
      <TextField control={control} name="name" label={t('planEditor.name')} />
      <NumberField
        control={control}
        name="servingCount"
        label={t('planEditor.ownFoods.servingCount')}
        range={SERVING_COUNT_RANGE}
      />
      <FieldFrame label={t('planEditor.ownFoods.ingredients')} hint={summary}>
        <DividedList>
          {ingredients.map((ingredient, index) => (
            <ServingRow
              key={index}
              name={ingredient.food.name[language]}
              size={ingredient}
              kcal={getServingAmount(ingredient, 'kcal')}
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </DividedList>
        <Button
          variant="secondary"
          icon="plus"
          label={t('planEditor.ownFoods.addIngredients')}
          onPress={() => setIsSearching(true)}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="instructions"
        label={t('plans.instructions')}
        hint={t('common.visibleToPatient')}
        multiline
      />
      <ChoiceField control={control} name="group" {...groupField} />
      {isSearching && (
        <PracticeFoodSearchSheet
          title={t('planEditor.ownFoods.addIngredients')}
          ownFoods={products}
          summary={summary}
          onAdd={(serving) => setIngredients([...ingredients, serving])}
          onClose={() => setIsSearching(false)}
        />
      )}
      {openIngredient && (
        <PortionSheet
          serving={openIngredient}
          onSubmit={(serving) => replaceOpenIngredient([serving])}
          onClose={() => setOpenIndex(null)}
          footer={
            <Button variant="danger" label={t('planEditor.removeItem')} onPress={() => replaceOpenIngredient([])} />
          }
        />
      )}
    </FormSheet>
  );
}
