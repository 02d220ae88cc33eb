import { createServingEntry, type DiaryEntry, type EntrySlot, getEntryServing } from '@mesura/domain/diary';
import { useState } from 'react';
import { Button, useOverlay } from '../../components';
import { PortionSheet } from '../../components/food/PortionSheet';
import { useDiaryActions } from '../../hooks/useDiary';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { FreeTextSheet } from './FreeTextSheet';
import { SlotFields } from './SlotFields';

/** Edits, moves or deletes an entry. */
export function EditEntrySheet({ entry, onClose }: { entry: DiaryEntry; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useOverlay();
  const { data: catalog } = useFoodCatalog();
  const { addEntries, updateEntry, deleteEntries } = useDiaryActions();
  const [slot, setSlot] = useState<EntrySlot>({ date: entry.date, meal: entry.meal });

  async function deleteEntry() {
    await deleteEntries([entry]);
    onClose();
    showToast({
      message: t('diary.deleted', { name: entry.foodName }),
      // A deletion is final, so undo adds a copy with a new id.
      action: { label: t('common.undo'), onPress: () => addEntries([entry]) },
    });
  }

  const sheetProps = {
    onClose,
    footer: <Button variant="danger" icon="delete-outline" label={t('common.delete')} onPress={deleteEntry} />,
    children: <SlotFields slot={slot} onChange={setSlot} />,
    hasDirtyChildren: slot.date !== entry.date || slot.meal !== entry.meal,
  };
  if (!entry.per100g) {
    return (
      <FreeTextSheet
        {...sheetProps}
        title={t('diary.editEntry')}
        defaultValues={entry}
        onSubmit={(food) => updateEntry(entry, { ...entry, ...food, ...slot })}
      />
    );
  }
  // The table supplies only its other portions: the entry keeps the name and the values that it copied.
  const serving = getEntryServing(entry);
  const { portions } = catalog?.findFood(serving.food.id) ?? serving.food;
  return (
    <PortionSheet
      {...sheetProps}
      serving={{ ...serving, food: { ...serving.food, portions } }}
      onSubmit={(editedServing) => updateEntry(entry, createServingEntry(editedServing, slot, language))}
    />
  );
}
