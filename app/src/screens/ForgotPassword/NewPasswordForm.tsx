import { PASSWORD_LENGTH, passwordResetSchema, RESET_CODE_TTL_MINUTES } from '@mesura/domain/accounts';
import { Banner, Button, Form, SubmitButton, TextField, useSchemaForm } from '../../components';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useTranslation } from '../../i18n/LanguageProvider';

export function NewPasswordForm({ email, onRestart }: { email: string; onRestart(): void }) {
  const { t } = useTranslation();
  const { resetPassword } = useAuthActions();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: resetPassword,
  });
  return (
    <Form form={form}>
      <Banner icon="email-outline" message={t('auth.reset.codeSent', { email, minutes: RESET_CODE_TTL_MINUTES })} />
      <TextField control={form.control} name="code" kind="code" label={t('auth.reset.code')} />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        returnKeyType="go"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { min: PASSWORD_LENGTH.min })}
      />
      <SubmitButton label={t('auth.reset.save')} />
      <Button variant="text" label={t('auth.reset.restart')} onPress={onRestart} />
    </Form>
  );
}
