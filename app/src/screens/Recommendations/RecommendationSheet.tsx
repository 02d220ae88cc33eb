import { formatNumber } from '@mesura/domain/numbers';
import {
  type Recommendation,
  RECOMMENDATION_MAX_LENGTHS,
  type RecommendationInput,
  recommendationInputSchema,
} from '@mesura/domain/recommendations';
import { useWatch } from 'react-hook-form';
import { FormSheet, TextField, useSchemaForm, VisibleToPatientPill } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePatientId } from '../../hooks/usePatientId';
import { useCorrectRecommendation, usePublishRecommendation } from '../../hooks/useRecommendations';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface RecommendationSheetProps {
  /** The recommendation to correct. Without it the form publishes a new one. */
  recommendation?: Recommendation;
  onClose(): void;
}

export function RecommendationSheet({ recommendation, onClose }: RecommendationSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const patientId = usePatientId();
  const clientId = useClientId();
  const { mutateAsync: publishRecommendation } = usePublishRecommendation(patientId);
  const { mutateAsync: correctRecommendation } = useCorrectRecommendation(patientId);
  const saveRecommendation = recommendation ? correctRecommendation : publishRecommendation;
  const form = useSchemaForm({
    schema: recommendationInputSchema,
    defaultValues: recommendation ?? { title: '', body: '' },
    onSubmit: (input) => saveRecommendation({ ...input, id: recommendation?.id ?? clientId }).then(onClose),
  });
  const { control } = form;
  const values = useWatch({ control });

  function describeLength(field: keyof RecommendationInput): string {
    return t('recommendations.characterCount', {
      used: formatNumber([...(values[field] ?? '')].length, language),
      max: formatNumber(RECOMMENDATION_MAX_LENGTHS[field], language),
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(recommendation ? 'recommendations.correctTitle' : 'recommendations.write')}
      submitLabel={t(recommendation ? 'common.save' : 'recommendations.publish')}
      onClose={onClose}
    >
      <VisibleToPatientPill />
      <TextField control={control} name="title" label={t('recommendations.title')} hint={describeLength('title')} />
      <TextField
        control={control}
        name="body"
        label={t('recommendations.body')}
        hint={describeLength('body')}
        multiline
        numberOfLines={8}
      />
    </FormSheet>
  );
}
