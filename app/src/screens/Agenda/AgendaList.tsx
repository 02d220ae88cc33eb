import { AGENDA_DAY_COUNT, type Appointment, type WithClockTime } from '@mesura/domain/appointments';
import { addCalendarDays, type CalendarDate, countDaysBetween, formatDate } from '@mesura/domain/dates';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText, EmptyState, LongList, QueryView, useBottomPadding, WeekSelector } from '../../components';
import { DaySwipeArea } from '../../components/DaySwipeArea';
import { APPOINTMENT_TONES } from '../../constants/appointmentTones';
import { layoutStyles } from '../../constants/layoutStyles';
import { tones } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { UnmarkedVisitsButton } from './UnmarkedVisits';
import type { AgendaDate } from './useAgendaDate';
import { useVisitsByDate } from './useVisitsByDate';
import { VisitCard } from './VisitCard';
import type { OpenSheetProps } from './VisitSheets';

/** A date is the heading of the visits that follow it. */
type AgendaItem = CalendarDate | WithClockTime<Appointment>;

export function AgendaList({ date, today, selectDate, onOpenSheet }: AgendaDate & OpenSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const bottomPadding = useBottomPadding(!useIsWide());
  const { agendaQuery, visitsByDate } = useVisitsByDate(date);
  const lastDate = addCalendarDays(date, AGENDA_DAY_COUNT);
  const items = useMemo<AgendaItem[]>(
    () => [...visitsByDate].flatMap(([day, visits]) => (date <= day && day <= lastDate ? [day, ...visits] : [])),
    [visitsByDate, date, lastDate],
  );

  function getMarker(day: CalendarDate) {
    const dotColors = (visitsByDate.get(day) ?? []).map(({ status }) => tones[APPOINTMENT_TONES[status]].color);
    return { dotColors, description: t('agenda.visitCount', { count: dotColors.length }) };
  }

  function renderItem({ item }: { item: AgendaItem }) {
    if (typeof item !== 'string') {
      return (
        <View style={styles.listItem}>
          <VisitCard visit={item} onOpenSheet={onOpenSheet} />
        </View>
      );
    }
    const relativeName = [t('common.today'), t('agenda.tomorrow')][countDaysBetween(today, item)];
    return (
      <AppText role="heading" variant="label" color="secondary" style={styles.dayHeading}>
        {[relativeName, formatDate(item, language, 'weekdayDayMonth')].filter(Boolean).join(' · ')}
      </AppText>
    );
  }

  const emptyState = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(date === today ? 'appointments.noUpcoming' : 'agenda.emptyRangeTitle')}
      message={t('agenda.emptyMessage', {
        from: formatDate(date, language, 'dayMonth'),
        to: formatDate(lastDate, language, 'dayMonth'),
      })}
    />
  );
  return (
    <DaySwipeArea date={date} onSelect={selectDate} style={layoutStyles.fill}>
      <WeekSelector selectedDate={date} today={today} getMarker={getMarker} onSelect={selectDate} />
      <LongList
        key={date}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={<UnmarkedVisitsButton onOpenSheet={onOpenSheet} />}
        ListEmptyComponent={<QueryView query={agendaQuery}>{() => emptyState}</QueryView>}
        contentContainerStyle={bottomPadding}
      />
    </DaySwipeArea>
  );
}
