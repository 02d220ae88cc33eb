import { DEFAULT_DURATION_MIN, DURATION_RANGE, durationSchema } from '@mesura/domain/appointments';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup, FormSheet, NumberField, TextField, useField } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PatientField } from './PatientField';
import { StartField } from './StartField';
import { styles } from './styles';
import { type AppointmentEditorProps, type AppointmentFormControl, useAppointmentForm } from './useAppointmentForm';

const COMMON_DURATIONS_MIN = [30, 45, 60];

function LengthField({ control }: { control: AppointmentFormControl }) {
  const { t } = useTranslation();
  const { field } = useField(control, 'durationMin');
  const options = COMMON_DURATIONS_MIN.map((value) => ({
    value,
    label: t('appointments.minutes', { minutes: value }),
  }));
  return (
    <View style={styles.lengthRow}>
      <View style={styles.lengthField}>
        <NumberField control={control} name="durationMin" label={t('appointments.length')} range={DURATION_RANGE} />
      </View>
      <ChipGroup
        label={t('appointments.commonLengths')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export function AppointmentEditor(props: AppointmentEditorProps) {
  const { appointment, patientId, onClose } = props;
  const { t } = useTranslation();
  const form = useAppointmentForm(props);
  const { control, formState } = form;
  const durationMin = durationSchema.safeParse(useWatch({ control, name: 'durationMin' })).data ?? DEFAULT_DURATION_MIN;
  // The patient field may be scrolled out of view, and it has no input that could take the focus.
  const errorMessage = formState.errors.patientId ? t('appointments.choosePatient') : form.errorMessage;
  return (
    <FormSheet
      form={{ ...form, errorMessage }}
      title={t(appointment ? 'appointments.edit' : 'appointments.book')}
      onClose={onClose}
    >
      <PatientField control={control} isFixed={Boolean(appointment ?? patientId)} />
      <LengthField control={control} />
      <StartField control={control} durationMin={durationMin} movedVisitId={appointment?.id} />
      <TextField control={control} name="note" label={t('appointments.note')} hint={t('common.visibleToPatient')} />
    </FormSheet>
  );
}
