import type { DiaryEntry, EntrySlot } from '@mesura/domain/diary';
import type { Allergies } from '@mesura/domain/evaluations';
import {
  findLoggedOption,
  listItemOptions,
  listMealItems,
  type Menu,
  type PlanItem,
  type PlanServing,
  sumServingAmounts,
} from '@mesura/domain/plans';
import { useState } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components';
import { MealCard } from '../../components/food/MealCard';
import { MealFooter } from '../../components/plan/MealFooter';
import { PlanItemRow } from '../../components/plan/PlanItemRow';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { ItemOptionsSheet } from './ItemOptionsSheet';
import { LogMealButton } from './LogMealButton';
import { styles } from './styles';

interface PlannedMealProps {
  menu: Menu;
  slot: EntrySlot;
  allergies: Allergies;
  dayEntries: DiaryEntry[];
  isLoggable: boolean;
}

export function PlannedMeal({ menu, slot, allergies, dayEntries, isLoggable }: PlannedMealProps) {
  const { t } = useTranslation();
  const [selectedFoodIds, setSelectedFoodIds] = useState<Record<PlanItem['id'], string>>({});
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const items = listMealItems(menu, slot.meal);
  const note = menu.mealNotes[slot.meal];
  if (items.length === 0 && !note) {
    return null;
  }
  const openItem = items.find(({ id }) => id === openItemId);
  const unloggedServings = items.filter((item) => !findLoggedOption(item, dayEntries)).map(getServing);

  function getServing(item: PlanItem): PlanServing {
    const selectedOption = listItemOptions(item).find(({ food }) => food.id === selectedFoodIds[item.id]);
    return findLoggedOption(item, dayEntries) ?? selectedOption ?? item;
  }

  function renderAction() {
    if (unloggedServings.length > 0) {
      return isLoggable && <LogMealButton servings={unloggedServings} slot={slot} />;
    }
    return (
      items.length > 0 && (
        <View style={[layoutStyles.row, styles.loggedStatus]}>
          <Pill tone="accent" icon="check" label={t('plans.logged')} />
        </View>
      )
    );
  }

  function renderItem(item: PlanItem) {
    const serving = getServing(item);
    const swaps = listItemOptions(item).filter((option) => option !== serving);
    const hasDetails = swaps.length > 0 || serving.food.recipe;
    return (
      <PlanItemRow
        key={item.id}
        serving={serving}
        swaps={swaps}
        allergies={allergies}
        onPress={hasDetails ? () => setOpenItemId(item.id) : undefined}
      />
    );
  }

  return (
    <>
      <MealCard
        meal={slot.meal}
        kcal={sumServingAmounts(items.map(getServing), 'kcal')}
        footer={<MealFooter note={note}>{renderAction()}</MealFooter>}
      >
        {items.map(renderItem)}
      </MealCard>
      {openItem && (
        <ItemOptionsSheet
          item={openItem}
          selectedServing={getServing(openItem)}
          isLogged={findLoggedOption(openItem, dayEntries) !== undefined}
          onSelect={(foodId) => setSelectedFoodIds({ ...selectedFoodIds, [openItem.id]: foodId })}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </>
  );
}
