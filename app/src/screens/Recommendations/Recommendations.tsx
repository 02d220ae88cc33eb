import type { Recommendation } from '@mesura/domain/recommendations';
import { useState } from 'react';
import { Button, ScrollContent, useOverlay } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useWithdrawRecommendation } from '../../hooks/useRecommendations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { RecommendationCard } from './RecommendationCard';
import { RecommendationList } from './RecommendationList';
import { RecommendationSheet } from './RecommendationSheet';

export function Recommendations() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const guardWrite = useWriteGuard();
  const { askConfirmation } = useOverlay();
  const { mutateAsync: withdrawRecommendation } = useWithdrawRecommendation(patientId);
  const [editor, setEditor] = useState<{ recommendation?: Recommendation }>();
  const writeButton = <Button icon="plus" label={t('recommendations.write')} {...guardWrite(() => setEditor({}))} />;

  async function confirmWithdrawal({ id, title }: Recommendation) {
    const isConfirmed = await askConfirmation({
      title: t('recommendations.withdrawTitle'),
      message: t('recommendations.withdrawMessage', { title }),
      confirmLabel: t('recommendations.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawRecommendation(id);
    }
  }

  function renderCard(recommendation: Recommendation) {
    return (
      <RecommendationCard key={recommendation.id} recommendation={recommendation}>
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('recommendations.correct')}
          {...guardWrite(() => setEditor({ recommendation }))}
        />
        <Button
          variant="text"
          icon="close-circle-outline"
          label={t('recommendations.withdraw')}
          {...guardWrite(() => confirmWithdrawal(recommendation))}
        />
      </RecommendationCard>
    );
  }

  return (
    <ScrollContent>
      <RecommendationList
        emptyMessage={t('recommendations.emptyMessage')}
        action={writeButton}
        renderCard={renderCard}
      />
      {editor && <RecommendationSheet recommendation={editor.recommendation} onClose={() => setEditor(undefined)} />}
    </ScrollContent>
  );
}
