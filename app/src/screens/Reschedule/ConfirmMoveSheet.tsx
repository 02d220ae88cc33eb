import { type Appointment, appointmentRoutes } from '@mesura/domain/appointments';
import type { Instant } from '@mesura/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { FormSheet, LabelledValue, useOverlay, useSchemaForm } from '../../components';
import { useRescheduleAppointment } from '../../hooks/useAppointments';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';

interface ConfirmMoveSheetProps {
  appointment: Appointment;
  startsAt: Instant;
  onClose(): void;
}

export function ConfirmMoveSheet({ appointment, startsAt, onClose }: ConfirmMoveSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const formatVisitTime = useFormatVisitTime();
  const { mutateAsync: rescheduleAppointment } = useRescheduleAppointment(appointment.id);
  const form = useSchemaForm({
    schema: appointmentRoutes.reschedule.body,
    defaultValues: { startsAt },
    async onSubmit() {
      await rescheduleAppointment(startsAt);
      onClose();
      navigation.goBack();
      showToast({ message: t('notices.titles.appointmentMoved') });
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('appointments.moveTitle')}
      submitLabel={t('appointments.moveVisit')}
      onClose={onClose}
    >
      <LabelledValue label={t('appointments.oldTime')} value={formatVisitTime(appointment.startsAt, 'full')} />
      <LabelledValue label={t('appointments.newTime')} value={formatVisitTime(startsAt, 'full')} />
    </FormSheet>
  );
}
