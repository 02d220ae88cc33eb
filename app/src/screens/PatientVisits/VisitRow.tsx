import type { Appointment } from '@mesura/domain/appointments';
import { View } from 'react-native';
import { AppText, IconButton, Pill } from '../../components';
import { APPOINTMENT_TONES } from '../../constants/appointmentTones';
import { layoutStyles } from '../../constants/layoutStyles';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export interface VisitRowProps {
  appointment: Appointment;
  onOpenActions?(appointment: Appointment): void;
}

export function VisitRow({ appointment, onOpenActions }: VisitRowProps) {
  const { startsAt, durationMin, note, status, nutritionistId, patientName } = appointment;
  const { t } = useTranslation();
  const formatVisitTime = useFormatVisitTime();
  const time = formatVisitTime(startsAt, 'dayMonthYear');
  const isReadOnly = status === 'cancelled' || nutritionistId === null;
  return (
    <View style={layoutStyles.row}>
      <View style={[layoutStyles.wrappingRow, styles.summary]}>
        <View style={styles.details}>
          <AppText>{time}</AppText>
          <AppText variant="caption" color="muted">
            {[t('appointments.minutes', { minutes: durationMin }), note].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Pill tone={APPOINTMENT_TONES[status]} label={t(`appointments.status.${status}`)} />
      </View>
      {onOpenActions && !isReadOnly && (
        <IconButton
          icon="dots-vertical"
          label={t('agenda.actionsFor', { name: patientName, time })}
          onPress={() => onOpenActions(appointment)}
        />
      )}
    </View>
  );
}
