import { createServingEntry, type EntrySlot, MEAL_NAMES, type Serving } from '@mesura/domain/diary';
import { Button, useOverlay } from '../../components';
import { useDiaryActions } from '../../hooks/useDiary';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Writes `servings` as ordinary diary entries, online or not. */
export function LogMealButton({ servings, slot }: { servings: Serving[]; slot: EntrySlot }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useOverlay();
  const { addEntries, deleteEntries } = useDiaryActions();
  const meal = MEAL_NAMES[slot.meal][language];

  async function logMeal() {
    const entries = await addEntries(servings.map((serving) => createServingEntry(serving, slot, language)));
    showToast({
      message: t('plans.loggedToast', { meal }),
      action: { label: t('common.undo'), onPress: () => deleteEntries(entries) },
    });
  }

  const label = t('plans.ateAsPlanned');
  return (
    <Button
      variant="text"
      icon="check-circle-outline"
      label={label}
      aria-label={`${label}: ${meal}`}
      onPress={logMeal}
    />
  );
}
