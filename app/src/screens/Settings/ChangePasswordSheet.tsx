import { PASSWORD_LENGTH, passwordChangeSchema } from '@mesura/domain/accounts';
import { AppText, FormSheet, TextField, useOverlay, useSchemaForm } from '../../components';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useTranslation } from '../../i18n/LanguageProvider';

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { changePassword } = useAuthActions();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast({ message: t('settings.passwordChanged') });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('settings.changePassword')} onClose={onClose}>
      <AppText color="secondary">{t('settings.changePasswordHint')}</AppText>
      <TextField
        control={form.control}
        name="currentPassword"
        kind="currentPassword"
        label={t('auth.currentPassword')}
        autoFocus
      />
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        returnKeyType="go"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { min: PASSWORD_LENGTH.min })}
      />
    </FormSheet>
  );
}
