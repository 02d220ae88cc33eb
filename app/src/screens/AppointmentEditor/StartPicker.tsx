import { findOpenDate } from '@mesura/domain/appointments';
import { addCalendarDays, type CalendarDate, formatDate } from '@mesura/domain/dates';
import type { ClockTime } from '@mesura/domain/practices';
import { calendarDateSchema } from '@mesura/domain/validation';
import { useMemo } from 'react';
import { View } from 'react-native';
import { usePractice } from '../../auth/useAccount';
import { AppText, Chip, ChipGroup, Columns, FieldFrame, QueryView, WeekButtons, WeekSelector } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useAgenda } from '../../hooks/useAppointments';
import { usePracticeToday } from '../../hooks/useClock';
import { useTimeZoneLabel } from '../../hooks/useVisitTime';
import { useWeekSlots } from '../../hooks/useWeekSlots';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useServices } from '../../platform/useServices';

const FOLLOW_UP_WEEK_COUNTS = [1, 2, 4];

/** A wall-clock start in the practice's time zone. Either part is invalid while the user is typing it. */
interface VisitStart {
  date: CalendarDate;
  time: ClockTime | null;
}

interface StartPickerProps {
  value: VisitStart;
  onChange(value: VisitStart): void;
  durationMin: number;
  /** This visit does not block its own time. */
  movedVisitId?: string;
  errors?: { date?: string; time?: string };
}

interface DateControlProps {
  date: CalendarDate;
  onSelect(date: CalendarDate): void;
}

function WeekHeader({ date, onSelect }: DateControlProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={layoutStyles.spacedRow}>
      <AppText variant="label">
        {t('appointments.freeTimes')} · {formatDate(date, language, 'weekdayDayMonth')}
      </AppText>
      <WeekButtons date={date} onSelect={onSelect} />
    </View>
  );
}

function FollowUpChips({ date, onSelect }: DateControlProps) {
  const { t } = useTranslation();
  const practice = usePractice();
  const today = usePracticeToday();
  const shortcuts = useMemo(
    () =>
      FOLLOW_UP_WEEK_COUNTS.map((count) => ({
        count,
        openDate: findOpenDate(practice, addCalendarDays(today, 7 * count), new Date()),
      })),
    [practice, today],
  );
  return (
    <View role="radiogroup" aria-label={t('appointments.followUpIn')} style={layoutStyles.wrappingRow}>
      {shortcuts.map(({ count, openDate }) => (
        <Chip
          key={count}
          label={t('appointments.weekOffset', { count })}
          isSelected={openDate === date}
          onPress={() => onSelect(openDate)}
        />
      ))}
    </View>
  );
}

/** Chooses a day and one of its free times, or takes any typed date and time. */
export function StartPicker({ value, onChange, durationMin, movedVisitId, errors }: StartPickerProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const today = usePracticeToday();
  const timeZoneLabel = useTimeZoneLabel();
  const shownDate = calendarDateSchema.safeParse(value.date).data ?? today;
  const agendaQuery = useAgenda(shownDate);
  const bookedVisits = useMemo(
    () => agendaQuery.data?.filter(({ id }) => id !== movedVisitId),
    [agendaQuery.data, movedVisitId],
  );
  const slotsByDate = useWeekSlots(shownDate, durationMin, bookedVisits);
  // A wall-clock time occurs twice on the night when the clocks go back.
  const freeTimes = [...new Set(slotsByDate.get(shownDate)?.map(({ time }) => time))];
  const selectDate = (date: CalendarDate | null) => onChange({ ...value, date: date ?? '' });

  function getMarker(date: CalendarDate) {
    const count = slotsByDate.get(date)?.length ?? 0;
    return { dotColors: count > 0 ? [colors.accent] : [], description: t('appointments.freeTimeCount', { count }) };
  }

  return (
    <View style={layoutStyles.compactColumn}>
      <Columns minWidth={136}>
        <FieldFrame label={t('common.date')} error={errors?.date}>
          <DateTimeInput
            mode="date"
            label={t('common.date')}
            value={value.date}
            isInvalid={errors?.date !== undefined}
            onChange={selectDate}
          />
        </FieldFrame>
        <FieldFrame label={t('appointments.startTime')} hint={timeZoneLabel} error={errors?.time}>
          <DateTimeInput
            mode="time"
            label={t('appointments.startTime')}
            value={value.time}
            isInvalid={errors?.time !== undefined}
            onChange={(time) => onChange({ ...value, time })}
          />
        </FieldFrame>
      </Columns>
      <FollowUpChips date={value.date} onSelect={selectDate} />
      <WeekHeader date={shownDate} onSelect={selectDate} />
      <WeekSelector selectedDate={shownDate} today={today} getMarker={getMarker} onSelect={selectDate} />
      <QueryView query={agendaQuery}>
        {() =>
          freeTimes.length > 0 ? (
            <ChipGroup
              label={t('appointments.freeTimes')}
              options={freeTimes.map((time) => ({ value: time, label: time }))}
              value={value.time}
              onChange={(time) => onChange({ date: shownDate, time })}
            />
          ) : (
            <AppText variant="small" color="secondary">
              {t('appointments.noFreeTimes')}
            </AppText>
          )
        }
      </QueryView>
    </View>
  );
}
