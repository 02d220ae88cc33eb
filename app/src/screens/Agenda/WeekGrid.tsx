import { DEFAULT_DURATION_MIN, listOpenRanges } from '@mesura/domain/appointments';
import { formatDate, formatTime, listWeekDates } from '@mesura/domain/dates';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { usePractice } from '../../auth/useAccount';
import { AppText, QueryView, Touchable } from '../../components';
import { useNow } from '../../hooks/useClock';
import { useWeekSlots } from '../../hooks/useWeekSlots';
import { useLanguage } from '../../i18n/LanguageProvider';
import { DayColumn } from './DayColumn';
import { getHourRange, getOffset } from './gridGeometry';
import { styles } from './styles';
import type { AgendaDate } from './useAgendaDate';
import { useVisitsByDate } from './useVisitsByDate';
import type { OpenSheetProps } from './VisitSheets';

const INITIAL_SCROLL_TIME = '08:00';

function GridHeader({ date, today, selectDate }: AgendaDate) {
  const language = useLanguage();
  return (
    <View style={styles.gridHeader}>
      {listWeekDates(date).map((day) => (
        <Touchable
          key={day}
          onPress={() => selectDate(day)}
          style={[styles.gridDay, day === date && styles.selectedGridDay]}
        >
          <AppText variant="caption" color="secondary">
            {formatDate(day, language, 'shortWeekday')}
          </AppText>
          <AppText variant="strong" color={day === today ? 'accent' : 'text'}>
            {formatDate(day, language, 'dayMonth')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export function WeekGrid({ onOpenSheet, ...agendaDate }: AgendaDate & OpenSheetProps) {
  const practice = usePractice();
  const currentTime = formatTime(useNow(), practice.timeZone);
  const scrollRef = useRef<ScrollView>(null);
  const { agendaQuery, visitsByDate } = useVisitsByDate(agendaDate.date);
  const slotsByDate = useWeekSlots(agendaDate.date, DEFAULT_DURATION_MIN, agendaQuery.data);
  const days = listWeekDates(agendaDate.date).map((date) => ({
    date,
    openRanges: listOpenRanges(practice, date),
    visits: visitsByDate.get(date) ?? [],
    slots: slotsByDate.get(date) ?? [],
    currentTime: date === agendaDate.today ? currentTime : undefined,
  }));
  const { firstHour, endHour } = getHourRange(
    days.flatMap(({ openRanges }) => openRanges),
    days.flatMap(({ visits }) => visits),
  );
  const hours = Array.from({ length: endHour - firstHour }, (_, index) => `${firstHour + index}:00`.padStart(5, '0'));

  function scrollToMorning() {
    scrollRef.current?.scrollTo({ y: Math.max(0, getOffset(INITIAL_SCROLL_TIME, firstHour)), animated: false });
  }

  return (
    <View style={styles.grid}>
      <ScrollView ref={scrollRef} stickyHeaderIndices={[0]} onContentSizeChange={scrollToMorning}>
        <GridHeader {...agendaDate} />
        <QueryView query={agendaQuery}>
          {() => (
            <View style={styles.gridBody}>
              <View aria-hidden>
                {hours.map((hour) => (
                  <AppText key={hour} variant="caption" color="muted" align="right" style={styles.hourLabel}>
                    {hour}
                  </AppText>
                ))}
              </View>
              {days.map((day) => (
                <DayColumn key={day.date} {...day} firstHour={firstHour} onOpenSheet={onOpenSheet} />
              ))}
              {hours.map((hour) => (
                <View key={hour} style={[styles.hourLine, { top: getOffset(hour, firstHour) }]} />
              ))}
            </View>
          )}
        </QueryView>
      </ScrollView>
    </View>
  );
}
