import type { Recommendation } from '@mesura/domain/recommendations';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { EmptyState, PagedList, QueryView, TabToolbar } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useRecommendations } from '../../hooks/useRecommendations';
import { useTranslation } from '../../i18n/LanguageProvider';

interface RecommendationListProps {
  emptyMessage: string;
  action?: ReactNode;
  renderCard(recommendation: Recommendation): ReactElement;
}

export function RecommendationList({ emptyMessage, action, renderCard }: RecommendationListProps) {
  const { t } = useTranslation();
  const recommendationsQuery = useRecommendations(usePatientId());
  return (
    <QueryView query={recommendationsQuery}>
      {(recommendations) =>
        recommendations.length === 0 ? (
          <EmptyState icon="lightbulb-on" title={t('recommendations.emptyTitle')} message={emptyMessage}>
            {action}
          </EmptyState>
        ) : (
          <>
            {action !== undefined && <TabToolbar action={action} />}
            <PagedList items={recommendations} initialCount={10} Container={Fragment} renderItem={renderCard} />
          </>
        )
      }
    </QueryView>
  );
}
