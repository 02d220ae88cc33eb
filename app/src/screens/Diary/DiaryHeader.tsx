import { addCalendarDays, type CalendarDate, formatDate } from '@mesura/domain/dates';
import { View } from 'react-native';
import { IconButton, ScreenHeader } from '../../components';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface DiaryHeaderProps {
  date: CalendarDate;
  today: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function DiaryHeader({ date, today, onSelect }: DiaryHeaderProps) {
  const { t } = useTranslation();
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = formatDate(date, useLanguage(), isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
  return (
    <ScreenHeader
      title={t('tabs.Diary.title')}
      subtitle={date === today ? `${t('common.today')} · ${dateText}` : dateText}
    >
      <View style={styles.headerButtons}>
        {date !== today && (
          <IconButton
            icon="calendar-today"
            color={colors.accent}
            label={t('common.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('diary.previousDay')}
          onPress={() => onSelect(addCalendarDays(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('diary.nextDay')}
          onPress={() => onSelect(addCalendarDays(date, 1))}
        />
      </View>
    </ScreenHeader>
  );
}
