import { type Appointment, isUpcoming } from '@mesura/domain/appointments';
import type { Measurement } from '@mesura/domain/measurements';
import { View } from 'react-native';
import { isInitialLoad } from '../../api/isInitialLoad';
import { AppText, Avatar, FormSheet, Pill, Sheet, Spinner, TextField, VisibleToPatientPill } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePatientAppointments } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useClock';
import { useMeasurements } from '../../hooks/useMeasurements';
import { PatientIdContext } from '../../hooks/usePatientId';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { StartField } from '../AppointmentEditor';
import { MeasurementFields } from '../Measurements';
import { NoteField } from '../VisitBrief/NoteField';
import { OptionalSection } from './OptionalSection';
import { useFinishVisitForm } from './useFinishVisitForm';

interface FinishVisitSheetProps {
  appointment: Appointment;
  onClose(): void;
}

function FinishVisitForm({
  appointment,
  measurements,
  onClose,
}: FinishVisitSheetProps & { measurements: Measurement[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const formatVisitTime = useFormatVisitTime();
  const { form, visitDate } = useFinishVisitForm(appointment, measurements, onClose);
  const { control } = form;
  const { data: appointments } = usePatientAppointments(appointment.patientId);
  const bookedVisit = appointments?.find((other) => other.id !== appointment.id && isUpcoming(other, now));
  return (
    <FormSheet form={form} title={t('visits.finish.title')} submitLabel={t('visits.finish.submit')} onClose={onClose}>
      <View style={layoutStyles.row}>
        <Avatar name={appointment.patientName} />
        <View style={layoutStyles.fill}>
          <AppText variant="strong">{appointment.patientName}</AppText>
          <AppText variant="caption" color="muted">
            {formatVisitTime(appointment.startsAt)}
          </AppText>
        </View>
      </View>
      <View style={layoutStyles.wrappingRow}>
        <AppText role="heading" variant="strong">
          {t('visits.finish.measurement')}
        </AppText>
        <VisibleToPatientPill />
      </View>
      <MeasurementFields control={control} date={visitDate} />
      <NoteField control={control} name="note" numberOfLines={4} />
      <OptionalSection control={control} name="hasRecommendation" label={t('visits.finish.addRecommendation')}>
        <VisibleToPatientPill />
        <TextField control={control} name="title" label={t('recommendations.title')} />
        <TextField control={control} name="body" label={t('recommendations.body')} multiline />
      </OptionalSection>
      <OptionalSection control={control} name="hasNextVisit" label={t('visits.finish.bookNextVisit')}>
        <StartField control={control} durationMin={appointment.durationMin} />
      </OptionalSection>
      {bookedVisit && (
        <Pill
          tone="accent"
          icon="calendar-check"
          label={t('visits.finish.alreadyBooked', { time: formatVisitTime(bookedVisit.startsAt) })}
        />
      )}
    </FormSheet>
  );
}

export function FinishVisitSheet({ appointment, onClose }: FinishVisitSheetProps) {
  const { t } = useTranslation();
  const measurementsQuery = useMeasurements(appointment.patientId);
  // The form prefills the height from the measurements.
  if (isInitialLoad(measurementsQuery)) {
    return (
      <Sheet title={t('visits.finish.title')} onClose={onClose}>
        <Spinner />
      </Sheet>
    );
  }
  return (
    <PatientIdContext value={appointment.patientId}>
      <FinishVisitForm appointment={appointment} measurements={measurementsQuery.data ?? []} onClose={onClose} />
    </PatientIdContext>
  );
}
