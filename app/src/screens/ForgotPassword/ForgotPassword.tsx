import { resetRequestSchema } from '@mesura/domain/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Form,
  Screen,
  ScreenHeader,
  ScrollContent,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components';
import { sizes } from '../../constants/theme';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useTranslation } from '../../i18n/LanguageProvider';
import { NewPasswordForm } from './NewPasswordForm';
import { styles } from './styles';

export function ForgotPassword() {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      setRequestedEmail(email);
    },
  });

  return (
    <Screen maxWidth={sizes.formWidth} header={<ScreenHeader hasBackButton title={t('auth.reset.title')} />}>
      <ScrollContent>
        <View style={styles.step}>
          {requestedEmail ? (
            <NewPasswordForm email={requestedEmail} onRestart={() => setRequestedEmail(null)} />
          ) : (
            <Form form={form}>
              <AppText color="secondary">{t('auth.reset.instructions')}</AppText>
              <TextField
                control={form.control}
                name="email"
                kind="email"
                autoComplete="email"
                returnKeyType="go"
                label={t('common.email')}
              />
              <SubmitButton label={t('auth.reset.sendCode')} />
            </Form>
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}
