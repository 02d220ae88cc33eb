import { AppText, Card, QueryView } from '../../components';
import { useEvaluations } from '../../hooks/useEvaluations';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { EvaluationOverview } from '../Evaluation/EvaluationOverview';

export function EvaluationSection() {
  const { t } = useTranslation();
  const evaluationsQuery = useEvaluations(usePatientId());
  return (
    <QueryView query={evaluationsQuery}>
      {([current, ...earlier]) =>
        current ? (
          <EvaluationOverview current={current} earlier={earlier} />
        ) : (
          <Card title={t('tabs.Evaluation.title')}>
            <AppText variant="small" color="secondary">
              {t('myFile.noEvaluation')}
            </AppText>
          </Card>
        )
      }
    </QueryView>
  );
}
