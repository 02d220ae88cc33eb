import { Screen, ScreenHeader, ScrollContent } from '../../components';
import { sizes } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { RecommendationCard } from './RecommendationCard';
import { RecommendationList } from './RecommendationList';

export function PatientRecommendations() {
  const { t } = useTranslation();
  return (
    <Screen
      maxWidth={sizes.columnWidth}
      header={<ScreenHeader hasBackButton title={t('tabs.Recommendations.title')} />}
    >
      <ScrollContent>
        <RecommendationList
          emptyMessage={t('recommendations.patientEmpty')}
          renderCard={(item) => <RecommendationCard key={item.id} recommendation={item} />}
        />
      </ScrollContent>
    </Screen>
  );
}
