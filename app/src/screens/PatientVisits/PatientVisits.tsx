import { type Appointment, isUpcoming } from '@mesura/domain/appointments';
import { Card, EmptyState, Pill, QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { APPOINTMENT_TONES } from '../../constants/appointmentTones';
import { sizes } from '../../constants/theme';
import { usePatientAppointments } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useClock';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { UpcomingVisitCard } from './UpcomingVisitCard';
import { VisitList } from './VisitList';

function VisitSections({ appointments }: { appointments: Appointment[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const upcoming = appointments.filter((appointment) => isUpcoming(appointment, now));
  const history = appointments.filter((appointment) => !isUpcoming(appointment, now));
  return (
    <>
      {upcoming.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('appointments.noUpcoming')}
          message={t('appointments.askToBook')}
        />
      )}
      {upcoming.map((appointment) => (
        <UpcomingVisitCard
          key={appointment.id}
          appointment={appointment}
          header={
            <Pill tone={APPOINTMENT_TONES[appointment.status]} label={t(`appointments.status.${appointment.status}`)} />
          }
        />
      ))}
      {history.length > 0 && (
        <Card title={t('appointments.history')}>
          <VisitList appointments={history} />
        </Card>
      )}
    </>
  );
}

export function PatientVisits() {
  const { t } = useTranslation();
  const appointmentsQuery = usePatientAppointments(usePatientId());
  return (
    <Screen maxWidth={sizes.columnWidth} header={<ScreenHeader hasBackButton title={t('appointments.title')} />}>
      <ScrollContent>
        <QueryView query={appointmentsQuery}>
          {(appointments) => <VisitSections appointments={appointments} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
