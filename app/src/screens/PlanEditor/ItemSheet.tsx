import { type Menu, type PlanItem, removeItem, resizeItem, upsertItem, upsertMenu } from '@mesura/domain/plans';
import { Button, Checkbox } from '../../components';
import { PortionSheet } from '../../components/food/PortionSheet';
import { AllergenPill } from '../../components/plan/AllergenPill';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import { SwapChecklist } from './SwapChecklist';
import { useUndoableEdit } from './useUndoableEdit';

/** The lock and the swaps apply at once. The amount applies on submit. */
export function ItemSheet({ menu, item, onClose }: { menu: Menu; item: PlanItem; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const applyUndoableEdit = useUndoableEdit();
  const { store, content, allergies } = useEditor();

  function saveItem(savedItem: PlanItem) {
    store.setContent(upsertMenu(content, upsertItem(menu, savedItem)));
  }

  function deleteItem() {
    onClose();
    return applyUndoableEdit(t('planEditor.removed', { name: item.food.name[language] }), () =>
      store.setContent(upsertMenu(content, removeItem(menu, item.id))),
    );
  }

  return (
    <PortionSheet
      serving={item}
      onSubmit={(size) => saveItem(resizeItem(item, size))}
      onClose={onClose}
      footer={<Button variant="danger" label={t('planEditor.removeItem')} onPress={deleteItem} />}
    >
      <AllergenPill food={item.food} allergies={allergies} />
      <Checkbox
        label={t('planEditor.lock')}
        isChecked={item.isLocked}
        onChange={(isLocked) => saveItem({ ...item, isLocked })}
      />
      <SwapChecklist item={item} onChange={(swaps) => saveItem({ ...item, swaps })} />
    </PortionSheet>
  );
}
