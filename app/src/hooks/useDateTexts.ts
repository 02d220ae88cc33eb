import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { usePracticeToday } from './useClock';

/** Returns formatters, so that a list reads the clock and the time zone once instead of once per row. */
export function useDateTexts() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = usePracticeToday();

  /** Omits the current year. */
  function formatShortDate(date: CalendarDate): string {
    return formatDate(date, language, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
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
