import { useNavigation } from '@react-navigation/native';
import { AppText, Button, Card, QueryView } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useRecommendations } from '../../hooks/useRecommendations';
import { useTranslation } from '../../i18n/LanguageProvider';
import { RecommendationCard } from '../Recommendations/RecommendationCard';

export function LatestRecommendationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recommendationsQuery = useRecommendations(usePatientId());
  const latest = recommendationsQuery.data?.[0];
  if (!latest) {
    return (
      <Card title={t('tabs.Recommendations.title')}>
        <QueryView query={recommendationsQuery}>
          {() => (
            <AppText variant="small" color="secondary">
              {t('recommendations.patientEmpty')}
            </AppText>
          )}
        </QueryView>
      </Card>
    );
  }
  return (
    <RecommendationCard recommendation={latest} maxLineCount={6}>
      <Button
        variant="text"
        label={t('recommendations.readAll')}
        onPress={() => navigation.navigate('PatientRecommendations')}
      />
    </RecommendationCard>
  );
}
