import type { Appointment } from '@mesura/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { useAccount } from '../../auth/useAccount';
import { AppText, Banner, Button, Card, Columns } from '../../components';
import { useConfirmCancellation } from '../../hooks/useConfirmCancellation';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { useChangeRules } from './useChangeRules';

export function UpcomingVisitCard({ appointment, header }: { appointment: Appointment; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { nutritionist } = useAccount();
  const formatVisitTime = useFormatVisitTime();
  const confirmCancellation = useConfirmCancellation(appointment);
  const { canCancel, canReschedule, explanation } = useChangeRules(appointment);
  return (
    <Card tone="accent">
      {header}
      <View>
        <AppText variant="heading">{formatVisitTime(appointment.startsAt)}</AppText>
        <AppText variant="small" color="secondary">
          {t('appointments.minutesWith', { minutes: appointment.durationMin, name: nutritionist?.name })}
        </AppText>
        {appointment.note !== null && (
          <AppText variant="small" color="secondary">
            {appointment.note}
          </AppText>
        )}
      </View>
      <Columns minWidth={120}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isOffline || !canCancel}
          onPress={confirmCancellation}
          style={styles.button}
        />
        <Button
          label={t('appointments.reschedule')}
          disabled={isOffline || !canReschedule}
          onPress={() => navigation.navigate('Reschedule', { appointmentId: appointment.id })}
          style={styles.button}
        />
      </Columns>
      {isOffline && canCancel && (
        <AppText variant="small" color="warning">
          {t('appointments.reconnectToChange')}
        </AppText>
      )}
      {canReschedule ? (
        <AppText variant="caption" color="muted">
          {explanation}
        </AppText>
      ) : (
        <Banner tone="warning" icon="clock-alert-outline" message={explanation} />
      )}
    </Card>
  );
}
