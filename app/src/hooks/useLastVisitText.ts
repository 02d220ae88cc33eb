import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { usePracticeToday } from './useClock';

export function useLastVisitText(lastVisit: CalendarDate | null): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = usePracticeToday();
  if (lastVisit === null) {
    return t('patients.noVisits');
  }
  if (lastVisit === today) {
    return t('patients.lastVisitToday');
  }
  const isThisYear = lastVisit.slice(0, 4) === today.slice(0, 4);
  return t('patients.lastVisit', { date: formatDate(lastVisit, language, isThisYear ? 'dayMonth' : 'dayMonthYear') });
}
