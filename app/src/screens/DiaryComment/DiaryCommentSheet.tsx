import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { diaryCommentInputSchema } from '@mesura/domain/visits';
import { FormSheet, Pill, TextField, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePatientId } from '../../hooks/usePatientId';
import { useCreateDiaryComment } from '../../hooks/useVisits';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function DiaryCommentSheet({ date, onClose }: { date: CalendarDate; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const id = useClientId();
  const { mutateAsync: createComment } = useCreateDiaryComment(usePatientId());
  const form = useSchemaForm({
    schema: diaryCommentInputSchema,
    defaultValues: { date, body: '' },
    onSubmit: (comment) => createComment({ ...comment, id }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('visits.comments.add')} submitLabel={t('visits.comments.send')} onClose={onClose}>
      <Pill icon="calendar-blank-outline" label={formatDate(date, language, 'full')} />
      <TextField
        control={form.control}
        name="body"
        label={t('visits.comments.label')}
        hint={t('visits.comments.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
