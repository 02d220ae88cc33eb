import { signInSchema } from '@mesura/domain/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../auth/SessionProvider';
import { StaySignedInCheckbox } from '../../auth/StaySignedInCheckbox';
import {
  AppText,
  Banner,
  Button,
  Form,
  Logo,
  Screen,
  ScrollContent,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components';
import { sizes } from '../../constants/theme';
import { useAuthActions } from '../../hooks/useAuthActions';
import { LanguagePicker } from '../../i18n/LanguagePicker';
import { useSetLanguage, useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { styles } from './styles';

export function Welcome({ navigation, route }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { endMessage } = useSession();
  const { signIn } = useAuthActions();
  const setLanguage = useSetLanguage();
  const [staySignedIn, setStaySignedIn] = useState(false);
  const inviteCode = route.params?.code;
  const entryPath = inviteCode ? `/join?code=${encodeURIComponent(inviteCode)}` : undefined;
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => signIn(values, { staySignedIn, entryPath }),
  });

  return (
    <Screen maxWidth={sizes.formWidth}>
      <ScrollContent>
        <View style={styles.languages}>
          <LanguagePicker onChange={setLanguage} />
        </View>
        <View style={styles.body}>
          <View style={styles.brand}>
            <Logo isLarge />
            <AppText color="secondary" align="center">
              {t('auth.tagline')}
            </AppText>
          </View>
          {endMessage !== undefined && <Banner message={endMessage} />}
          <Form form={form}>
            <TextField
              control={form.control}
              name="email"
              kind="email"
              autoComplete="email"
              label={t('common.email')}
            />
            <TextField
              control={form.control}
              name="password"
              kind="currentPassword"
              returnKeyType="go"
              label={t('auth.password')}
            />
            <StaySignedInCheckbox isChecked={staySignedIn} onChange={setStaySignedIn} />
            <SubmitButton label={t('auth.signIn')} />
          </Form>
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp', route.params)}
          />
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
