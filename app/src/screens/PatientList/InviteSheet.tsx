import { patientDetailsSchema } from '@mesura/domain/patients';
import { AppText, Button, FormSheet, Sheet, TextField, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { useCreatePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { InviteCode } from '../PatientDetails';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const id = useClientId();
  const openPatient = useOpenPatient();
  const { data: createdPatient, mutateAsync: createPatient } = useCreatePatient();
  const form = useSchemaForm({
    schema: patientDetailsSchema,
    defaultValues: { name: '', email: '' },
    onSubmit: (details) => createPatient({ ...details, id }),
  });

  function openCreatedPatient() {
    onClose();
    openPatient(id);
  }

  if (createdPatient) {
    return (
      <Sheet
        title={createdPatient.name}
        onClose={onClose}
        footer={<Button label={t('patients.openFile')} onPress={openCreatedPatient} />}
      >
        {createdPatient.inviteCode ? (
          <InviteCode patient={createdPatient} />
        ) : (
          <AppText color="secondary">{t('patients.addedWithoutInvite')}</AppText>
        )}
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={t('patients.inviteTitle')}
      submitLabel={t(form.watch('email')?.trim() ? 'patients.sendInvite' : 'patients.addPatient')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" kind="name" label={t('common.fullName')} autoFocus />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        returnKeyType="go"
        label={t('common.email')}
        hint={t('patients.emailHint')}
      />
    </FormSheet>
  );
}
