import { type CalendarDate, formatDate, listWeekDates } from '@mesura/domain/dates';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../constants/theme';
import { useLanguage } from '../i18n/LanguageProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_DOT_COUNT = 3;

export interface DayMarker {
  dotColors: string[];
  /** What the dots mean, for the day's accessible name. */
  description?: string;
}

interface WeekSelectorProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect(date: CalendarDate): void;
  getMarker(date: CalendarDate): DayMarker;
}

/** The seven days of the week that contains `selectedDate`, each with its status dots. */
export function WeekSelector({ selectedDate, today, onSelect, getMarker }: WeekSelectorProps) {
  const language = useLanguage();
  return (
    <View role="radiogroup" style={styles.week}>
      {listWeekDates(selectedDate).map((date) => {
        const { dotColors, description } = getMarker(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            aria-label={[formatDate(date, language, 'full'), description].filter(Boolean).join(', ')}
            onPress={() => onSelect(date)}
            style={[styles.day, date === selectedDate && styles.selectedDay]}
          >
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
              {formatDate(date, language, 'shortWeekday')}
            </AppText>
            <AppText variant="strong" color={date === today ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
              {Number(date.slice(8))}
            </AppText>
            <View style={styles.dots}>
              {dotColors.slice(0, MAX_DOT_COUNT).map((backgroundColor, index) => (
                <View key={index} style={[styles.dot, { backgroundColor }]} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: 12 },
  selectedDay: { backgroundColor: tones.accent.fill },
  dots: { flexDirection: 'row', gap: 2, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
