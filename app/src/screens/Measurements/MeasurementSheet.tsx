import { formatDate } from '@mesura/domain/dates';
import { type Measurement, measurementInputSchema } from '@mesura/domain/measurements';
import { useWatch } from 'react-hook-form';
import { Button, DateField, FormSheet, useOverlay, useSchemaForm, VisibleToPatientPill } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePracticeToday } from '../../hooks/useClock';
import { useCreateMeasurement, useDeleteMeasurement, useUpdateMeasurement } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { MeasurementFields } from './MeasurementFields';
import { useJumpConfirmation } from './useJumpConfirmation';

interface MeasurementSheetProps {
  /** The measurement to correct. Without it the form adds one. */
  measurement?: Measurement;
  measurements: Measurement[];
  onClose(): void;
}

export function MeasurementSheet({ measurement, measurements, onClose }: MeasurementSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const patientId = usePatientId();
  const today = usePracticeToday();
  const clientId = useClientId();
  const guardWrite = useWriteGuard();
  const confirmJumps = useJumpConfirmation();
  const { askConfirmation } = useOverlay();
  const { mutateAsync: createMeasurement } = useCreateMeasurement(patientId);
  const { mutateAsync: updateMeasurement } = useUpdateMeasurement(patientId);
  const { mutateAsync: deleteMeasurement } = useDeleteMeasurement(patientId);
  const saveMeasurement = measurement ? updateMeasurement : createMeasurement;
  const id = measurement?.id ?? clientId;

  const form = useSchemaForm({
    schema: measurementInputSchema,
    defaultValues: measurement ?? {
      date: today,
      weightKg: undefined,
      heightCm: measurements.at(-1)?.heightCm,
      waistCm: null,
      hipCm: null,
      bodyFatPct: null,
    },
    async onSubmit(input) {
      const otherMeasurements = measurements.filter((other) => other.id !== id);
      if (await confirmJumps(input, otherMeasurements)) {
        await saveMeasurement({ ...input, id });
        onClose();
      }
    },
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });

  async function confirmRemoval(removed: Measurement) {
    const isConfirmed = await askConfirmation({
      title: t('measurements.removeTitle'),
      message: t('measurements.removeMessage', { date: formatDate(removed.date, language) }),
      confirmLabel: t('measurements.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMeasurement(removed.id);
      onClose();
    }
  }

  return (
    <FormSheet form={form} title={t(measurement ? 'measurements.correct' : 'measurements.add')} onClose={onClose}>
      <VisibleToPatientPill />
      <DateField control={control} name="date" label={t('common.date')} maxDate={today} />
      <MeasurementFields control={control} date={date} />
      {measurement && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('measurements.remove')}
          {...guardWrite(() => confirmRemoval(measurement))}
        />
      )}
    </FormSheet>
  );
}
