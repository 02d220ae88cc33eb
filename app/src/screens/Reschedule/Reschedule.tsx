import { type Appointment, isLive } from '@mesura/domain/appointments';
import type { Instant } from '@mesura/domain/dates';
import { useState } from 'react';
import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { usePatientAppointments, useRescheduleSlots } from '../../hooks/useAppointments';
import { usePatientId } from '../../hooks/usePatientId';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { useChangeRules } from '../PatientVisits/useChangeRules';
import { ConfirmMoveSheet } from './ConfirmMoveSheet';
import { SlotPicker } from './SlotPicker';
import { UnavailableState } from './UnavailableState';

function RescheduleContent({ appointment }: { appointment: Appointment }) {
  const slotsQuery = useRescheduleSlots(appointment.id);
  const { canReschedule, explanation } = useChangeRules(appointment);
  const [startsAt, setStartsAt] = useState<Instant>();
  if (!canReschedule) {
    return <UnavailableState message={explanation} />;
  }
  return (
    <>
      <QueryView query={slotsQuery}>
        {(slots) => (
          <SlotPicker slots={slots.filter((slot) => slot.startsAt !== appointment.startsAt)} onSelect={setStartsAt} />
        )}
      </QueryView>
      {startsAt !== undefined && (
        <ConfirmMoveSheet appointment={appointment} startsAt={startsAt} onClose={() => setStartsAt(undefined)} />
      )}
    </>
  );
}

export function Reschedule({ route }: RootScreenProps<'Reschedule'>) {
  const { t } = useTranslation();
  const formatVisitTime = useFormatVisitTime();
  const appointmentsQuery = usePatientAppointments(usePatientId());
  const appointment = appointmentsQuery.data?.filter(isLive).find(({ id }) => id === route.params.appointmentId);
  const subtitle = appointment && t('appointments.currentTime', { time: formatVisitTime(appointment.startsAt) });
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('appointments.reschedule')} subtitle={subtitle} />}>
      <ScrollContent>
        <QueryView query={appointmentsQuery}>
          {() =>
            appointment ? (
              <RescheduleContent appointment={appointment} />
            ) : (
              <UnavailableState message={t('appointments.notUpcoming')} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
