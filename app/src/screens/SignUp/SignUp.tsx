import { PASSWORD_LENGTH, type SignUp as SignUpValues, signUpSchema } from '@mesura/domain/accounts';
import { ROLES } from '@mesura/domain/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { StaySignedInCheckbox } from '../../auth/StaySignedInCheckbox';
import {
  Button,
  DateField,
  Form,
  OptionCard,
  Screen,
  ScreenHeader,
  ScrollContent,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components';
import { sizes } from '../../constants/theme';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useToday } from '../../hooks/useClock';
import { useBirthDateChallenge } from '../../hooks/useInvites';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { getDeviceTimeZone } from '../../utils/device';
import { styles } from './styles';

const ROLE_ICONS = { nutritionist: 'clipboard-pulse-outline', patient: 'account-heart-outline' } as const;

export function SignUp({ navigation, route }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { signUp } = useAuthActions();
  const { isBirthDateRequired, handleChallenge } = useBirthDateChallenge();
  const [staySignedIn, setStaySignedIn] = useState(false);
  const linkedCode = route.params?.code;

  function submitSignUp({ practiceName, inviteCode, birthDate, ...account }: SignUpValues) {
    if (account.role === 'nutritionist') {
      return signUp(
        { ...account, language, practiceName, timeZone: getDeviceTimeZone() },
        { staySignedIn, entryPath: '/subscription' },
      );
    }
    return signUp({ ...account, language, inviteCode, birthDate }, { staySignedIn }).catch(handleChallenge);
  }

  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: {
      role: linkedCode ? 'patient' : undefined,
      name: '',
      email: '',
      password: '',
      inviteCode: linkedCode,
    },
    onSubmit: submitSignUp,
  });
  const { control } = form;
  const selectedRole = form.watch('role');

  return (
    <Screen maxWidth={sizes.formWidth} header={<ScreenHeader hasBackButton title={t('auth.createAccount')} />}>
      <ScrollContent>
        <View role="radiogroup" aria-label={t('auth.chooseRole')} style={styles.roles}>
          {ROLES.map((role) => (
            <OptionCard
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`auth.roles.${role}.title`)}
              description={t(`auth.roles.${role}.description`)}
              isSelected={role === selectedRole}
              onPress={() => form.setValue('role', role)}
            />
          ))}
        </View>
        {selectedRole && (
          <Form form={form}>
            <View style={styles.fields}>
              <TextField control={control} name="name" kind="name" autoComplete="name" label={t('common.fullName')} />
              <TextField control={control} name="email" kind="email" autoComplete="email" label={t('common.email')} />
              <TextField
                control={control}
                name="password"
                kind="newPassword"
                label={t('auth.password')}
                hint={t('auth.passwordHint', { min: PASSWORD_LENGTH.min })}
              />
              {selectedRole === 'nutritionist' && (
                <TextField
                  control={control}
                  name="practiceName"
                  kind="name"
                  label={t('auth.practiceName')}
                  hint={t('auth.practiceNameHint')}
                />
              )}
              {selectedRole === 'patient' && (
                <TextField
                  control={control}
                  name="inviteCode"
                  kind="code"
                  label={t('link.code')}
                  hint={t('auth.inviteCodeHint')}
                />
              )}
              {selectedRole === 'patient' && isBirthDateRequired && (
                <DateField
                  control={control}
                  name="birthDate"
                  label={t('patients.birthDate')}
                  hint={t('link.birthDateHint')}
                  maxDate={today}
                />
              )}
              <StaySignedInCheckbox isChecked={staySignedIn} onChange={setStaySignedIn} />
              <SubmitButton label={t('auth.createAccount')} />
            </View>
          </Form>
        )}
        <Button
          variant="text"
          label={t('auth.haveAccount')}
          onPress={() => navigation.popTo('Welcome', route.params)}
        />
      </ScrollContent>
    </Screen>
  );
}
