import type { Appointment, WithClockTime } from '@mesura/domain/appointments';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Pill, Touchable } from '../../components';
import { APPOINTMENT_TONES } from '../../constants/appointmentTones';
import { layoutStyles } from '../../constants/layoutStyles';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { styles } from './styles';
import type { OpenSheetProps } from './VisitSheets';

function VisitCardContent({ visit, onOpenSheet }: { visit: WithClockTime<Appointment> } & OpenSheetProps) {
  const { t } = useTranslation();
  const openPatient = useOpenPatient();
  const tone = APPOINTMENT_TONES[visit.status];
  return (
    <View style={[styles.visit, { borderLeftColor: tones[tone].color }]}>
      <Touchable onPress={() => openPatient(visit.patientId)} style={styles.visitSummary}>
        <View style={styles.visitTime}>
          <AppText variant="strong">{visit.time}</AppText>
          <AppText variant="caption" color="muted">
            {t('appointments.minutes', { minutes: visit.durationMin })}
          </AppText>
        </View>
        <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
          <View style={styles.visitDetails}>
            <AppText variant="strong" numberOfLines={2}>
              {visit.patientName}
            </AppText>
            {visit.note !== null && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {visit.note}
              </AppText>
            )}
          </View>
          <Pill tone={tone} label={t(`appointments.status.${visit.status}`)} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('agenda.actionsFor', { name: visit.patientName, time: visit.time })}
        onPress={() => onOpenSheet({ kind: 'actions', appointment: visit })}
      />
    </View>
  );
}

export const VisitCard = memo(VisitCardContent);
