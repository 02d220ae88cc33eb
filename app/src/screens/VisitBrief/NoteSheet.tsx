import { type VisitNote, visitNoteInputSchema } from '@mesura/domain/visits';
import { Button, DateField, FormSheet, useOverlay, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePracticeToday } from '../../hooks/useClock';
import { usePatientId } from '../../hooks/usePatientId';
import { useCreateVisitNote, useDeleteVisitNote, useUpdateVisitNote } from '../../hooks/useVisits';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { NoteField } from './NoteField';

/** Corrects `note`, or adds a note when it is omitted. */
export function NoteSheet({ note, onClose }: { note?: VisitNote; onClose(): void }) {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlay();
  const guardWrite = useWriteGuard();
  const today = usePracticeToday();
  const patientId = usePatientId();
  const clientId = useClientId();
  const { mutateAsync: createNote } = useCreateVisitNote(patientId);
  const { mutateAsync: updateNote } = useUpdateVisitNote(patientId);
  const { mutateAsync: deleteNote } = useDeleteVisitNote(patientId);
  const saveNote = note ? updateNote : createNote;
  const id = note?.id ?? clientId;
  const form = useSchemaForm({
    schema: visitNoteInputSchema,
    defaultValues: note ?? { date: today, body: '' },
    onSubmit: (input) => saveNote({ ...input, id }).then(onClose),
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('visits.notes.deleteTitle'),
      message: t('visits.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteNote(id).then(onClose);
    }
  }

  return (
    <FormSheet form={form} title={t(note ? 'visits.notes.edit' : 'visits.notes.add')} onClose={onClose}>
      <DateField control={form.control} name="date" label={t('common.date')} maxDate={today} />
      <NoteField control={form.control} name="body" numberOfLines={10} />
      {note && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('visits.notes.delete')}
          {...guardWrite(confirmDeletion)}
        />
      )}
    </FormSheet>
  );
}
