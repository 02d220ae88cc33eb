import type { Appointment } from '@mesura/domain/appointments';
import { useAccount } from '../auth/useAccount';
import { useOverlay } from '../components';
import { useTranslation } from '../i18n/LanguageProvider';
import { useCancelAppointment } from './useAppointments';
import { useFormatVisitTime } from './useVisitTime';

/** Returns a function that asks for confirmation and then cancels `appointment`. */
export function useConfirmCancellation({ id, startsAt, patientName }: Appointment): () => Promise<void> {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useOverlay();
  const formatVisitTime = useFormatVisitTime();
  const name = useAccount().nutritionist?.name ?? patientName;
  const { mutateAsync: cancelAppointment } = useCancelAppointment(id);

  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('appointments.cancelTitle'),
      message: t('appointments.cancelMessage', { name, time: formatVisitTime(startsAt) }),
      confirmLabel: t('appointments.cancelVisit'),
      cancelLabel: t('appointments.keepVisit'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAppointment();
      showToast({ message: t('notices.titles.appointmentCancelled') });
    }
  };
}
