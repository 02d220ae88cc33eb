import { type EntrySlot, summarizeMeal } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import { useDiaryDay } from '../../hooks/useDiary';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** The text of a meal's running total. It reads the diary itself, so that an add renders no more of the sheet. */
export function MealTotal({ slot }: { slot: EntrySlot }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { entries, kcal } = summarizeMeal(useDiaryDay(slot.date).day, slot.meal);
  return entries.length > 0
    ? t('diary.mealSummary', { count: entries.length, kcal: formatNumber(kcal, language) })
    : t('diary.nothingLogged');
}
