import { addCalendarDays, formatDate } from '@mesura/domain/dates';
import { type EntrySlot, MEAL_NAMES, MEALS } from '@mesura/domain/diary';
import { ChipGroup, FieldFrame } from '../../components';
import { Stepper } from '../../components/food/Stepper';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function SlotFields({ slot, onChange }: { slot: EntrySlot; onChange(slot: EntrySlot): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mealOptions = MEALS.map((value) => ({ value, label: MEAL_NAMES[value][language] }));
  const shiftDate = (dayCount: number) => onChange({ ...slot, date: addCalendarDays(slot.date, dayCount) });
  return (
    <>
      <FieldFrame label={t('diary.meal')}>
        <ChipGroup
          label={t('diary.meal')}
          options={mealOptions}
          value={slot.meal}
          onChange={(meal) => onChange({ ...slot, meal })}
        />
      </FieldFrame>
      <FieldFrame label={t('common.date')}>
        <Stepper
          text={formatDate(slot.date, language, 'weekdayDayMonth')}
          decrement={{ icon: 'chevron-left', label: t('diary.previousDay'), onPress: () => shiftDate(-1) }}
          increment={{ icon: 'chevron-right', label: t('diary.nextDay'), onPress: () => shiftDate(1) }}
        />
      </FieldFrame>
    </>
  );
}
