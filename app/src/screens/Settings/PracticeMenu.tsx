import { useNavigation } from '@react-navigation/native';
import { usePractice } from '../../auth/useAccount';
import { Card, DividedList, ListRow } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PracticeExportRow } from './PracticeExportRow';
import { styles } from './styles';

export function PracticeMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { practiceName, subscriptionStatus } = usePractice();
  return (
    <Card style={styles.menu}>
      <DividedList>
        <ListRow
          icon="store-clock-outline"
          title={t('practice.title')}
          subtitle={practiceName}
          onPress={() => navigation.navigate('PracticeSettings')}
        />
        <ListRow
          icon="credit-card-outline"
          title={t('subscription.title')}
          subtitle={t(`subscription.status.${subscriptionStatus}`)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon="file-table-outline"
          title={t('settings.importPatients')}
          subtitle={t('settings.importHint')}
          {...guardWrite(() => navigation.navigate('Import'))}
        />
        <PracticeExportRow />
      </DividedList>
    </Card>
  );
}
