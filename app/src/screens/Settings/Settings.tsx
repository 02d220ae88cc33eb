import type { Language } from '@mesura/domain/language';
import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { describeError } from '../../api/errors';
import { useAccount } from '../../auth/useAccount';
import { AppText, Avatar, Card, Screen, ScreenHeader, ScrollContent, useOverlay } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { sizes } from '../../constants/theme';
import { useUpdateLanguage } from '../../hooks/useAuthActions';
import { LanguagePicker } from '../../i18n/LanguagePicker';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AccountMenu } from './AccountMenu';
import { PatientMenu } from './PatientMenu';
import { PracticeMenu } from './PracticeMenu';
import { styles } from './styles';

export function Settings() {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { user, patientId } = useAccount();
  const isOffline = useIsOffline();
  const isTab = useRoute().name === 'Settings';
  const { mutate: updateLanguage } = useUpdateLanguage();

  function changeLanguage(language: Language) {
    updateLanguage(language, { onError: (error) => showToast({ message: describeError(error), isError: true }) });
  }

  return (
    <Screen
      maxWidth={sizes.columnWidth}
      header={<ScreenHeader hasBackButton={!isTab} title={t('tabs.Settings.title')} />}
    >
      <ScrollContent>
        <Card style={styles.profile}>
          <Avatar name={user.name} />
          <View style={layoutStyles.fill}>
            <AppText variant="heading">{user.name}</AppText>
            <AppText variant="small" color="secondary">
              {user.email}
            </AppText>
          </View>
        </Card>
        <Card style={styles.language}>
          <AppText>{t('settings.language')}</AppText>
          <LanguagePicker disabled={isOffline} onChange={changeLanguage} />
        </Card>
        {user.role === 'nutritionist' && <PracticeMenu />}
        {patientId !== undefined && <PatientMenu />}
        <AccountMenu />
      </ScrollContent>
    </Screen>
  );
}
