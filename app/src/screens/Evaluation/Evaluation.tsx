import { useState } from 'react';
import { Button, EmptyState, QueryView, ScrollContent, TabToolbar } from '../../components';
import { useEvaluations } from '../../hooks/useEvaluations';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { EvaluationOverview } from './EvaluationOverview';
import { EvaluationSheet } from './EvaluationSheet';

export function Evaluation() {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const evaluationsQuery = useEvaluations(usePatientId());
  const [isEditing, setIsEditing] = useState(false);
  const editProps = guardWrite(() => setIsEditing(true));
  return (
    <ScrollContent>
      <QueryView query={evaluationsQuery}>
        {([current, ...earlier]) =>
          current ? (
            <>
              <TabToolbar action={<Button icon="pencil-outline" label={t('evaluations.update')} {...editProps} />} />
              <EvaluationOverview current={current} earlier={earlier} />
            </>
          ) : (
            <EmptyState
              icon="clipboard-text"
              title={t('evaluations.emptyTitle')}
              message={t('evaluations.emptyMessage')}
            >
              <Button icon="plus" label={t('evaluations.start')} {...editProps} />
            </EmptyState>
          )
        }
      </QueryView>
      {isEditing && <EvaluationSheet current={evaluationsQuery.data?.[0]} onClose={() => setIsEditing(false)} />}
    </ScrollContent>
  );
}
