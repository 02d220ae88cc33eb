import { type DateRange, getWeekRange } from '@mesura/domain/appointments';
import { addCalendarDays, type CalendarDate, countDaysBetween, formatDate, listWeekDates } from '@mesura/domain/dates';
import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface DayCalendarProps {
  range: DateRange;
  selectedDate: CalendarDate;
  countSlots(date: CalendarDate): number;
  onSelect(date: CalendarDate): void;
}

function listWeeks({ from, to }: DateRange): CalendarDate[][] {
  const weekCount = Math.floor(countDaysBetween(getWeekRange(from).from, to) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => listWeekDates(addCalendarDays(from, 7 * weekIndex)));
}

/** The weeks that cover `range`. Only a day with slots can be selected. */
export function DayCalendar({ range, selectedDate, countSlots, onSelect }: DayCalendarProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function renderDay(date: CalendarDate) {
    const count = countSlots(date);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === selectedDate}
        aria-label={`${formatDate(date, language, 'full')}, ${t('appointments.freeTimeCount', { count })}`}
        disabled={count === 0}
        onPress={() => onSelect(date)}
        style={[styles.day, date === selectedDate && styles.selectedDay]}
      >
        <AppText variant={count > 0 ? 'strong' : 'body'} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </AppText>
        <View style={[styles.dot, count > 0 && styles.freeDot]} />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('appointments.chooseDay')} style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {listWeekDates(range.from).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={layoutStyles.fill}
          >
            {formatDate(date, language, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {listWeeks(range).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
