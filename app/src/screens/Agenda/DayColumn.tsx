import type { Appointment, WithClockTime } from '@mesura/domain/appointments';
import { type CalendarDate, formatDate, type Instant } from '@mesura/domain/dates';
import type { ClockTime, TimeRange } from '@mesura/domain/practices';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Touchable, type TouchableProps } from '../../components';
import { APPOINTMENT_TONES } from '../../constants/appointmentTones';
import { tones } from '../../constants/theme';
import { SUGGESTION_STEP_MIN } from '../../hooks/useWeekSlots';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { getHeight, getOffset } from './gridGeometry';
import { styles } from './styles';
import type { OpenSheetProps } from './VisitSheets';

interface DayColumnProps extends OpenSheetProps {
  date: CalendarDate;
  firstHour: number;
  openRanges: TimeRange[];
  visits: WithClockTime<Appointment>[];
  slots: WithClockTime<{ startsAt: Instant }>[];
  /** Present in today's column. */
  currentTime?: ClockTime;
}

/** Not a tab stop, since a week has about a hundred; the editor offers the same times to a keyboard. */
function FreeBlock({ time, top, ...touchableProps }: TouchableProps & { time: ClockTime; top: number }) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Touchable
      {...touchableProps}
      tabIndex={-1}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[
        styles.block,
        styles.freeBlock,
        isHovered && styles.hoveredBlock,
        { top, height: getHeight(SUGGESTION_STEP_MIN) },
      ]}
    >
      {isHovered && <AppText variant="caption">+ {time}</AppText>}
    </Touchable>
  );
}

function VisitBlock({ visit, top }: { visit: WithClockTime<Appointment>; top: number }) {
  const { t } = useTranslation();
  const openPatient = useOpenPatient();
  const { color, fill, text } = tones[APPOINTMENT_TONES[visit.status]];
  const statusName = t(`appointments.status.${visit.status}`);
  const frame = { top, height: getHeight(visit.durationMin), backgroundColor: fill, borderLeftColor: color };
  return (
    <Touchable
      aria-label={`${visit.patientName}, ${visit.time}, ${statusName}`}
      onPress={() => openPatient(visit.patientId)}
      style={[styles.block, styles.visitBlock, frame]}
    >
      <View>
        <AppText variant="caption" numberOfLines={1} style={styles.visitBlockName}>
          {visit.patientName}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={{ color: text }}>
          {visit.status === 'scheduled' ? visit.time : statusName}
        </AppText>
      </View>
    </Touchable>
  );
}

export function DayColumn({ date, firstHour, openRanges, visits, slots, currentTime, onOpenSheet }: DayColumnProps) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const dateText = formatDate(date, useLanguage(), 'weekdayDayMonth');
  const getTop = (time: ClockTime) => getOffset(time, firstHour);
  return (
    <View role="group" aria-label={dateText} style={styles.dayColumn}>
      {openRanges.map(([start, end]) => (
        <View
          key={start}
          style={[styles.block, styles.openBlock, { top: getTop(start), height: getTop(end) - getTop(start) }]}
        />
      ))}
      {slots.map(({ startsAt, time }) => (
        <FreeBlock
          key={startsAt}
          time={time}
          top={getTop(time)}
          aria-label={t('agenda.bookAt', { date: dateText, time })}
          {...guardWrite(() => onOpenSheet({ kind: 'editor', date, time }))}
        />
      ))}
      {visits.map((visit) => (
        <VisitBlock key={visit.id} visit={visit} top={getTop(visit.time)} />
      ))}
      {currentTime !== undefined && <View style={[styles.block, styles.nowLine, { top: getTop(currentTime) }]} />}
    </View>
  );
}
