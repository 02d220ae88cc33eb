import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/LanguageProvider';
import { IconButton } from './IconButton';

interface WeekButtonsProps extends PropsWithChildren {
  date: CalendarDate;
  onSelect(date: CalendarDate): void;
}

/** Steps `date` back or forward by a week. `children` sit between the two buttons. */
export function WeekButtons({ date, onSelect, children }: WeekButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousWeek')}
        onPress={() => onSelect(addCalendarDays(date, -7))}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t('common.nextWeek')}
        onPress={() => onSelect(addCalendarDays(date, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
