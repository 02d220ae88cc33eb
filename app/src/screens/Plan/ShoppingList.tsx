import { toggleValue } from '@mesura/domain/collections';
import {
  buildShoppingList,
  FOOD_GROUP_NAMES,
  type MealPlan,
  type ShoppingSection,
  splitShoppingList,
} from '@mesura/domain/plans';
import { useMemo } from 'react';
import { AppText, Button, Card, Columns, DividedList } from '../../components';
import { FoodOptionRow } from '../../components/plan/FoodOptionRow';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { useCheckedFoodIds } from './useCheckedFoodIds';

export function ShoppingList({ plan }: { plan: MealPlan }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sections = useMemo(() => buildShoppingList(plan.content, language), [plan.content, language]);
  const [checkedIds, setCheckedIds] = useCheckedFoodIds(plan);
  const [leftSections, rightSections] = splitShoppingList(sections);

  function renderSection({ group, items }: ShoppingSection) {
    return (
      <Card key={group} title={FOOD_GROUP_NAMES[group][language]} style={styles.shoppingSection}>
        <DividedList>
          {items.map(({ foodId, name, amount }) => (
            <FoodOptionRow
              key={foodId}
              role="checkbox"
              name={name}
              amount={amount}
              isChecked={checkedIds.includes(foodId)}
              onPress={() => setCheckedIds(toggleValue(checkedIds, foodId))}
            />
          ))}
        </DividedList>
      </Card>
    );
  }

  return (
    <>
      <AppText variant="small" color="secondary">
        {t('plans.shoppingHint')}
      </AppText>
      <Columns minWidth={320}>
        <>{leftSections.map(renderSection)}</>
        <>{rightSections.map(renderSection)}</>
      </Columns>
      {checkedIds.length > 0 && (
        <Button variant="secondary" label={t('plans.uncheckAll')} onPress={() => setCheckedIds([])} />
      )}
    </>
  );
}
