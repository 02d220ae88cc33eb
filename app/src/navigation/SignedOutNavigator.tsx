import { useTranslation } from '../i18n/LanguageProvider';
import { ForgotPassword } from '../screens/ForgotPassword';
import { SignUp } from '../screens/SignUp';
import { Welcome } from '../screens/Welcome';
import { ROOT_STACK_PROPS, RootStack } from './RootStack';

export function SignedOutNavigator() {
  const { t } = useTranslation();
  return (
    <RootStack.Navigator {...ROOT_STACK_PROPS}>
      <RootStack.Screen name="Welcome" component={Welcome} options={{ title: t('auth.signIn') }} />
      <RootStack.Screen name="SignUp" component={SignUp} options={{ title: t('auth.createAccount') }} />
      <RootStack.Screen name="ForgotPassword" component={ForgotPassword} options={{ title: t('auth.reset.title') }} />
    </RootStack.Navigator>
  );
}
