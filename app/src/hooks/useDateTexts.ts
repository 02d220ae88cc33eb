import { type CalendarDate, countDaysBetween, formatDate } from '@mesura/domain/dates';
import { useLanguage, useTranslation } from '../i18n/LanguageProvider';
import { usePracticeToday } from './useClock';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns formatters, so that a list reads the clock and the time zone once instead of once per row. */
export function useDateTexts() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = usePracticeToday();

  function formatShortDate(date: CalendarDate): string {
    const isNearToday = Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR;
    return formatDate(date, language, isNearToday ? 'dayMonth' : 'dayMonthYear');
  }

  function formatLastVisit(lastVisit: CalendarDate | null): string {
    if (lastVisit === null) {
      return t('patients.noVisits');
    }
    return lastVisit === today
      ? t('patients.lastVisitToday')
      : t('patients.lastVisit', { date: formatShortDate(lastVisit) });
  }

  return { formatShortDate, formatLastVisit };
}
