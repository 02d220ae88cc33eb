import { type Meal, MEAL_NAMES, type Serving } from '@mesura/domain/diary';
import {
  createPlanItem,
  describeTotals,
  MAX_MENU_ITEM_COUNT,
  type Menu,
  upsertItem,
  upsertMenu,
} from '@mesura/domain/plans';
import { v4 as generateUuid } from 'uuid';
import { InputError } from '../../api/errors';
import { AllergenPill } from '../../components/plan/AllergenPill';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { PracticeFoodSearchSheet } from '../OwnFoods';
import { useEditor } from './editorContext';

export function AddItemSheet({ menu, meal, onClose }: { menu: Menu; meal: Meal; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { store, content, allergies, ownFoods } = useEditor();

  function addItem(serving: Serving) {
    if (menu.items.length >= MAX_MENU_ITEM_COUNT) {
      // The server would refuse every later save of the draft, so the refusal is raised here.
      throw new InputError(t('planEditor.menuFull', { max: MAX_MENU_ITEM_COUNT }));
    }
    store.setContent(upsertMenu(content, upsertItem(menu, createPlanItem(generateUuid(), meal, serving))));
  }

  return (
    <PracticeFoodSearchSheet
      title={t('foods.addToMeal', { meal: MEAL_NAMES[meal][language] })}
      ownFoods={ownFoods}
      summary={menu.items.length > 0 ? describeTotals(menu.items, language) : undefined}
      renderBadge={({ food }) => <AllergenPill food={food} allergies={allergies} />}
      onAdd={addItem}
      onClose={onClose}
    />
  );
}
