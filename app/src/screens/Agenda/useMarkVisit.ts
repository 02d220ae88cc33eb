import { type Appointment, type StatusChange, statusChangeSchema } from '@mesura/domain/appointments';
import { useOverlay } from '../../components';
import { useMarkAppointment } from '../../hooks/useAppointments';
import { useTranslation } from '../../i18n/LanguageProvider';

/** Returns a function that sets the visit's status and offers to undo that. */
export function useMarkVisit(appointment: Appointment): (status: StatusChange['status']) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { mutateAsync: markAppointment } = useMarkAppointment(appointment.id);

  return async (status) => {
    const previous = statusChangeSchema.parse(appointment);
    await markAppointment({ status });
    showToast({
      message: `${appointment.patientName}: ${t(`appointments.status.${status}`)}`,
      action: { label: t('common.undo'), onPress: () => markAppointment(previous) },
    });
  };
}
