import { type Patient, patientDetailsSchema, SEXES } from '@mesura/domain/patients';
import { ChoiceField, DateField, FormSheet, TextField, useSchemaForm, VisibleToPatientPill } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useUpdatePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';

export function PatientDetailsSheet({ patient, onClose }: { patient: Patient; onClose(): void }) {
  const { t } = useTranslation();
  const today = usePracticeToday();
  const { mutateAsync: updatePatient } = useUpdatePatient(patient.id);
  const form = useSchemaForm({
    schema: patientDetailsSchema,
    defaultValues: patient,
    onSubmit: (details) => updatePatient(details).then(onClose),
  });
  const { control } = form;
  const sexOptions = SEXES.map((value) => ({ value, label: t(`patients.sexes.${value}`) }));
  return (
    <FormSheet form={form} title={t('patients.details')} onClose={onClose}>
      <VisibleToPatientPill />
      <TextField control={control} name="name" kind="name" label={t('common.fullName')} />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        hint={patient.status === 'pending' ? t('patients.emailChangeHint') : undefined}
      />
      <TextField control={control} name="phone" kind="phone" label={t('patients.phone')} />
      <DateField control={control} name="birthDate" label={t('patients.birthDate')} maxDate={today} isClearable />
      <ChoiceField control={control} name="sex" label={t('patients.sex')} options={sexOptions} isClearable />
    </FormSheet>
  );
}
