import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { usePractice } from '../../auth/useAccount';
import { AppText, Button } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { usePatientListState } from './PatientListProvider';
import { styles } from './styles';

export function PatientListHeader() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSubscribed = usePractice().subscriptionStatus === 'active';
  const { openInviteSheet } = usePatientListState();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {t('tabs.Patients.title')}
      </AppText>
      <Button label={t('patients.invite')} disabled={isOffline || !isSubscribed} onPress={openInviteSheet} />
    </View>
  );
}
