import { type Meal, MEAL_NAMES } from '@mesura/domain/diary';
import {
  formatShortSize,
  listMealItems,
  type Menu,
  type PlanItem,
  sumServingAmounts,
  upsertMenu,
} from '@mesura/domain/plans';
import { useState } from 'react';
import { Button, Pill } from '../../components';
import { MealCard } from '../../components/food/MealCard';
import { MealFooter } from '../../components/plan/MealFooter';
import { PlanItemRow } from '../../components/plan/PlanItemRow';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { AddItemSheet } from './AddItemSheet';
import { useEditor } from './editorContext';
import { ItemSheet } from './ItemSheet';
import { NoteSheet } from './NoteSheet';

interface MealEditorProps {
  menu: Menu;
  meal: Meal;
  menuBeforeFit: Menu | undefined;
}

export function MealEditor({ menu, meal, menuBeforeFit }: MealEditorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { store, content, allergies } = useEditor();
  const [openSheet, setOpenSheet] = useState<'add' | 'note' | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const items = listMealItems(menu, meal);
  const openItem = items.find(({ id }) => id === openItemId);
  const mealName = MEAL_NAMES[meal][language];
  const note = menu.mealNotes[meal] ?? '';
  const noteLabel = t(note ? 'planEditor.editNote' : 'planEditor.addNote');

  function getWriteHandler(action: () => void) {
    const { disabled, onPress } = guardWrite(action);
    return disabled ? undefined : onPress;
  }

  function saveNote(text: string) {
    store.setContent(upsertMenu(content, { ...menu, mealNotes: { ...menu.mealNotes, [meal]: text } }));
  }

  function renderItem(item: PlanItem) {
    const previous = menuBeforeFit?.items.find(({ id, grams }) => id === item.id && grams !== item.grams);
    return (
      <PlanItemRow
        key={item.id}
        serving={item}
        swaps={item.swaps}
        allergies={allergies}
        onPress={getWriteHandler(() => setOpenItemId(item.id))}
      >
        {item.isLocked && <Pill icon="lock" label={t('planEditor.locked')} />}
        {previous && (
          <Pill
            tone="accent"
            icon={item.grams > previous.grams ? 'arrow-up' : 'arrow-down'}
            label={t('planEditor.previousSize', { size: formatShortSize(previous, language) })}
          />
        )}
      </PlanItemRow>
    );
  }

  const footer = (
    <MealFooter note={note}>
      <Button
        variant="text"
        icon="note-text-outline"
        label={noteLabel}
        aria-label={`${noteLabel}: ${mealName}`}
        {...guardWrite(() => setOpenSheet('note'))}
      />
    </MealFooter>
  );
  return (
    <>
      <MealCard
        meal={meal}
        kcal={sumServingAmounts(items, 'kcal')}
        onAdd={getWriteHandler(() => setOpenSheet('add'))}
        footer={footer}
      >
        {items.map(renderItem)}
      </MealCard>
      {openSheet === 'add' && <AddItemSheet menu={menu} meal={meal} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'note' && (
        <NoteSheet title={mealName} note={note} onSave={saveNote} onClose={() => setOpenSheet(null)} />
      )}
      {openItem && <ItemSheet menu={menu} item={openItem} onClose={() => setOpenItemId(null)} />}
    </>
  );
}
