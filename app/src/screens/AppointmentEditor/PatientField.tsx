import { useWatch } from 'react-hook-form';
import { LabelledValue, QueryView, SearchChoiceField } from '../../components';
import { usePatients } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { AppointmentFormControl } from './useAppointmentForm';

export function PatientField({ control, isFixed }: { control: AppointmentFormControl; isFixed: boolean }) {
  const { t } = useTranslation();
  const patientsQuery = usePatients();
  const patientId = useWatch({ control, name: 'patientId' });
  const label = t('appointments.patient');
  const options = (patientsQuery.data ?? [])
    .filter(({ status }) => status !== 'transferred')
    .map(({ id, name }) => ({ value: id, label: name }));

  if (isFixed) {
    const selection = options.find(({ value }) => value === patientId);
    return selection && <LabelledValue label={label} value={selection.label} />;
  }
  return (
    <QueryView query={patientsQuery}>
      {() => (
        <SearchChoiceField
          control={control}
          name="patientId"
          label={label}
          options={options}
          searchLabel={t('patients.search')}
          noMatchMessage={t(options.length === 0 ? 'appointments.noPatients' : 'patients.noMatchTitle')}
        />
      )}
    </QueryView>
  );
}
