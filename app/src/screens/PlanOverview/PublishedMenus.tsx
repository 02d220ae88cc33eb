import { findTargetOnDate, type Meal } from '@mesura/domain/diary';
import { listMealItems, type MealPlan, type Menu, sumServingAmounts, sumServings } from '@mesura/domain/plans';
import { useState } from 'react';
import { IntakeCard } from '../../components/food/IntakeCard';
import { MealCard } from '../../components/food/MealCard';
import { MealFooter } from '../../components/plan/MealFooter';
import { MealGrid } from '../../components/plan/MealGrid';
import { MenuSelector } from '../../components/plan/MenuSelector';
import { PlanItemRow } from '../../components/plan/PlanItemRow';
import { usePracticeToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useTargets';

function PublishedMeal({ menu, meal, allergies }: { menu: Menu; meal: Meal } & Pick<MealPlan, 'allergies'>) {
  const items = listMealItems(menu, meal);
  return (
    <MealCard meal={meal} kcal={sumServingAmounts(items, 'kcal')} footer={<MealFooter note={menu.mealNotes[meal]} />}>
      {items.map((item) => (
        <PlanItemRow key={item.id} serving={item} swaps={item.swaps} allergies={allergies} />
      ))}
    </MealCard>
  );
}

export function PublishedMenus({ plan: { patientId, content, allergies } }: { plan: MealPlan }) {
  const today = usePracticeToday();
  const { data: targets = [] } = useTargets(patientId);
  const [menuId, setMenuId] = useState<string>();
  const menu = content.menus.find(({ id }) => id === menuId) ?? content.menus[0];
  return (
    menu && (
      <>
        <MenuSelector menus={content.menus} selectedMenu={menu} onSelect={setMenuId} />
        <IntakeCard totals={sumServings(menu.items)} target={findTargetOnDate(targets, today)} />
        <MealGrid renderMeal={(meal) => <PublishedMeal menu={menu} meal={meal} allergies={allergies} />} />
      </>
    )
  );
}
