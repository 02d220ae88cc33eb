import { useNavigation } from '@react-navigation/native';
import { Card, DividedList, ListRow } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function FileLinksCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card style={styles.linksCard}>
      <DividedList>
        <ListRow
          icon="lightbulb-on-outline"
          title={t('tabs.Recommendations.title')}
          onPress={() => navigate('PatientRecommendations')}
        />
        <ListRow icon="calendar-outline" title={t('appointments.title')} onPress={() => navigate('PatientVisits')} />
        <ListRow icon="file-chart-outline" title={t('tabs.Reports.title')} onPress={() => navigate('PatientReport')} />
      </DividedList>
    </Card>
  );
}
