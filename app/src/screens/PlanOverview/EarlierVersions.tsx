import { formatDate } from '@mesura/domain/dates';
import { Card, ListRow, PagedList } from '../../components';
import { PlanFileButtons } from '../../components/plan/PlanFileButtons';
import { usePatientId } from '../../hooks/usePatientId';
import { usePlanVersions } from '../../hooks/usePlans';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function EarlierVersions() {
  const { t } = useTranslation();
  const language = useLanguage();
  const versions = usePlanVersions(usePatientId()).data?.slice(1) ?? [];
  return (
    versions.length > 0 && (
      <Card title={t('plans.earlierVersions')}>
        <PagedList
          items={versions}
          initialCount={5}
          renderItem={(version) => (
            <ListRow
              key={version.id}
              title={formatDate(version.startDate, language)}
              subtitle={version.authorName}
              trailing={<PlanFileButtons version={version} />}
            />
          )}
        />
      </Card>
    )
  );
}
