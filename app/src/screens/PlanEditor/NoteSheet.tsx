import { noteFormSchema } from '@mesura/domain/plans';
import { FormSheet, TextField, useSchemaForm, VisibleToPatientPill } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';

interface NoteSheetProps {
  title: string;
  note: string;
  onSave(note: string): void;
  onClose(): void;
}

export function NoteSheet({ title, note, onSave, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: noteFormSchema,
    defaultValues: { note },
    onSubmit(values) {
      onSave(values.note);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose} worksOffline>
      <VisibleToPatientPill />
      <TextField control={form.control} name="note" label={t('planEditor.note')} multiline autoFocus />
    </FormSheet>
  );
}
