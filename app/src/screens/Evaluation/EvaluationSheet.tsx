import { formatDate } from '@mesura/domain/dates';
import { type Evaluation, evaluationInputSchema } from '@mesura/domain/evaluations';
import { useWatch } from 'react-hook-form';
import { Banner, DateField, FormSheet, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePracticeToday } from '../../hooks/useClock';
import { useCreateEvaluation } from '../../hooks/useEvaluations';
import { usePatientId } from '../../hooks/usePatientId';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ClinicalHistoryFields, HabitFields } from './EvaluationFields';

/** The form of a new version, which starts from the answers of `current`. */
export function EvaluationSheet({ current, onClose }: { current: Evaluation | undefined; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = usePracticeToday();
  const id = useClientId();
  const { mutateAsync: createEvaluation } = useCreateEvaluation(usePatientId());
  const form = useSchemaForm({
    schema: evaluationInputSchema,
    defaultValues: { habits: {}, clinicalHistory: {}, ...current, date: today },
    onSubmit: (input) => createEvaluation({ ...input, id }).then(onClose),
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  return (
    <FormSheet form={form} title={t(current ? 'evaluations.update' : 'evaluations.start')} onClose={onClose}>
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        hint={t('evaluations.versionHint')}
        maxDate={today}
      />
      {current && date < current.date && (
        <Banner
          tone="warning"
          message={t('evaluations.backdatedWarning', { date: formatDate(current.date, language) })}
        />
      )}
      <HabitFields control={control} />
      <ClinicalHistoryFields control={control} />
    </FormSheet>
  );
}
