import { formatNutrient } from '@mesura/domain/nutrients';
import type { PlanContent, TemplateSummary } from '@mesura/domain/plans';
import { AppText, Card, PagedList, QueryView } from '../../components';
import { LibraryRow } from '../../components/plan/LibraryRow';
import { useDeletePlanTemplate, useLoadPlanTemplate, usePlanTemplates } from '../../hooks/usePlanTemplates';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function TemplatesCard({ onSelect }: { onSelect(content: PlanContent): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = usePlanTemplates();
  const loadTemplate = useLoadPlanTemplate();
  const { mutateAsync: deleteTemplate } = useDeletePlanTemplate();

  function renderTemplate({ id, name, menuCount, averageKcal }: TemplateSummary) {
    return (
      <LibraryRow
        key={id}
        icon="file-document-outline"
        name={name}
        summary={`${t('planEditor.menuCount', { count: menuCount })} · ${formatNutrient('kcal', averageKcal, language)}`}
        onOpen={async () => onSelect(await loadTemplate(id))}
        onDelete={() => deleteTemplate(id)}
      />
    );
  }

  return (
    <Card title={t('planEditor.start.templates')}>
      <QueryView query={query}>
        {(templates) =>
          templates.length > 0 ? (
            <PagedList items={templates} initialCount={10} renderItem={renderTemplate} />
          ) : (
            <AppText variant="small" color="muted">
              {t('planEditor.start.noTemplates')}
            </AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
