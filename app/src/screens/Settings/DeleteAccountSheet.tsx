import { accountDeletionSchema } from '@mesura/domain/accounts';
import { useAccount } from '../../auth/useAccount';
import { AppText, Banner, FormSheet, TextField, useSchemaForm } from '../../components';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useDeviceData } from '../../hooks/useDeviceData';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PracticeExportRow } from './PracticeExportRow';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { user, nutritionist } = useAccount();
  const { deleteAccount } = useAuthActions();
  const { deleteDeviceData } = useDeviceData();
  const accountKind = user.role === 'patient' && !nutritionist ? 'unlinkedPatient' : user.role;
  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(password, t('settings.accountDeleted')).then(deleteDeviceData),
  });
  return (
    <FormSheet
      form={form}
      title={t('settings.deleteAccount')}
      submitLabel={t('settings.deleteForever')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Banner tone="warning" message={t('settings.deletionIsFinal')} />
      <AppText color="secondary">{t(`settings.deletionEffect.${accountKind}`)}</AppText>
      {user.role === 'nutritionist' && <PracticeExportRow />}
      <TextField control={form.control} name="password" kind="currentPassword" label={t('auth.password')} />
    </FormSheet>
  );
}
