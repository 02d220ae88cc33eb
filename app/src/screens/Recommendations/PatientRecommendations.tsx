import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { sizes } from '../../constants/theme';
import { usePatientId } from '../../hooks/usePatientId';
import { useRecommendations } from '../../hooks/useRecommendations';
import { RecommendationCard } from './RecommendationCard';

export function PatientRecommendations() {
  const { t } = useTranslation();
  const recommendationsQuery = useRecommendations(usePatientId());
  return (
    <Screen
      maxWidth={sizes.columnWidth}
      header={<ScreenHeader hasBackButton title={t('tabs.Recommendations.title')} />}
    >
      <ScrollContent>
        <QueryView query={recommendationsQuery}>
          {(recommendations) =>
            recommendations.length === 0 ? (
              <EmptyState
                icon="lightbulb-on"
                title={t('recommendations.emptyTitle')}
                message={t('recommendations.patientEmpty')}
              />
            ) : (
              <PagedList
                items={recommendations}
                initialCount={10}
                Container={Fragment}
                renderItem={(item) => <RecommendationCard key={item.id} recommendation={item} />}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
