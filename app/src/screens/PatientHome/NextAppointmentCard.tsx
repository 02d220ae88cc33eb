import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, Button, Card, Pill, QueryView } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useNextAppointment, usePatientAppointments } from '../../hooks/useAppointments';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PermissionPrompt } from '../../notifications/PermissionPrompt';
import { UpcomingVisitCard } from '../PatientVisits/UpcomingVisitCard';
import { styles } from './styles';

export function NextAppointmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientId = usePatientId();
  const appointmentsQuery = usePatientAppointments(patientId);
  const appointment = useNextAppointment(patientId);
  const header = (
    <View style={[layoutStyles.spacedRow, styles.cardHeader]}>
      <Pill tone={appointment ? 'accent' : 'neutral'} icon="calendar-check" label={t('appointments.next')} />
      <Button variant="text" label={t('appointments.allVisits')} onPress={() => navigation.navigate('PatientVisits')} />
    </View>
  );

  if (appointment) {
    return (
      <>
        <UpcomingVisitCard appointment={appointment} header={header} />
        <PermissionPrompt />
      </>
    );
  }
  return (
    <Card>
      {header}
      <QueryView query={appointmentsQuery}>
        {() => (
          <View>
            <AppText variant="heading">{t('appointments.noUpcoming')}</AppText>
            <AppText variant="small" color="secondary">
              {t('appointments.askToBook')}
            </AppText>
          </View>
        )}
      </QueryView>
    </Card>
  );
}
