import { listUnassignedWeekdays, MAX_MENU_COUNT, type Menu, removeMenu, upsertMenu } from '@mesura/domain/plans';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { Button, IconButton } from '../../components';
import { MenuSelector } from '../../components/plan/MenuSelector';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import { MenuSheet } from './MenuSheet';
import { useUndoableEdit } from './useUndoableEdit';

export function MenuToolbar({ menu, onSelect }: { menu: Menu; onSelect(menuId: string): void }) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const applyUndoableEdit = useUndoableEdit();
  const { store, content } = useEditor();
  const [openMenu, setOpenMenu] = useState<Menu | null>(null);
  const { menus } = content;
  const isEditingSelected = openMenu?.id === menu.id;

  function openNewMenu(meals: Pick<Menu, 'items' | 'mealNotes'>) {
    const name = t('planEditor.defaultMenuName', { number: menus.length + 1 });
    setOpenMenu({ ...meals, id: generateUuid(), name, weekdays: listUnassignedWeekdays(menus) });
  }

  function saveMenu(savedMenu: Menu) {
    store.setContent(upsertMenu(content, savedMenu));
    onSelect(savedMenu.id);
    setOpenMenu(null);
  }

  function deleteMenu() {
    setOpenMenu(null);
    return applyUndoableEdit(t('planEditor.removed', { name: menu.name }), () =>
      store.setContent(removeMenu(content, menu.id)),
    );
  }

  return (
    <MenuSelector menus={menus} selectedMenu={menu} onSelect={onSelect}>
      <IconButton icon="calendar-edit" label={t('planEditor.editMenu')} {...guardWrite(() => setOpenMenu(menu))} />
      {menus.length < MAX_MENU_COUNT && (
        <>
          <IconButton icon="content-copy" label={t('planEditor.copyMenu')} {...guardWrite(() => openNewMenu(menu))} />
          <Button
            variant="text"
            icon="plus"
            label={t('planEditor.menu')}
            aria-label={t('planEditor.newMenu')}
            {...guardWrite(() => openNewMenu({ items: [], mealNotes: {} }))}
          />
        </>
      )}
      {openMenu && (
        <MenuSheet
          title={t(isEditingSelected ? 'planEditor.editMenu' : 'planEditor.newMenu')}
          menu={openMenu}
          onSave={saveMenu}
          onClose={() => setOpenMenu(null)}
          footer={
            isEditingSelected &&
            menus.length > 1 && <Button variant="danger" label={t('planEditor.deleteMenu')} onPress={deleteMenu} />
          }
        />
      )}
    </MenuSelector>
  );
}
