import { formatServingSize } from '@mesura/domain/diary';
import {
  describeServing,
  listIngredients,
  listItemOptions,
  type PlanItem,
  type PlanServing,
} from '@mesura/domain/plans';
import { View } from 'react-native';
import { AppText, Button, LabelledValue, Sheet } from '../../components';
import { FoodOptionRow } from '../../components/plan/FoodOptionRow';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface ItemOptionsSheetProps {
  item: PlanItem;
  selectedServing: PlanServing;
  isLogged: boolean;
  onSelect(foodId: string): void;
  onClose(): void;
}

/** Lets the patient choose between a planned food and its swaps, and shows the recipe of the selected one. */
export function ItemOptionsSheet({ item, selectedServing, isLogged, onSelect, onClose }: ItemOptionsSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { recipe } = selectedServing.food;
  const ingredients = listIngredients(selectedServing).map((ingredient) => describeServing(ingredient, language));
  return (
    <Sheet
      title={item.food.name[language]}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {item.swaps.length > 0 && (
        <>
          <AppText variant="small" color="secondary">
            {t(isLogged ? 'plans.swapLoggedHint' : 'plans.swapHint')}
          </AppText>
          <View role="radiogroup" aria-label={t('plans.swaps')}>
            {listItemOptions(item).map((option) => (
              <FoodOptionRow
                key={option.food.id}
                role="radio"
                name={option.food.name[language]}
                amount={formatServingSize(option, language)}
                isChecked={option === selectedServing}
                disabled={isLogged && option !== selectedServing}
                onPress={() => onSelect(option.food.id)}
              />
            ))}
          </View>
        </>
      )}
      {recipe && <LabelledValue label={t('plans.ingredientsOfPortion')} value={ingredients.join('\n')} />}
      {recipe?.instructions ? <LabelledValue label={t('plans.instructions')} value={recipe.instructions} /> : null}
    </Sheet>
  );
}
