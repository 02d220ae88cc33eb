import { AppText, Card, IconButton } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

export function NotesCard({ onEdit }: { onEdit(): void }) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { notes } = useEditor().content;
  return (
    <Card
      title={t('plans.notes')}
      action={<IconButton icon="pencil-outline" label={t('planEditor.editNotes')} {...guardWrite(onEdit)} />}
    >
      <AppText variant="small" color={notes ? 'secondary' : 'muted'}>
        {notes || t('planEditor.noNotes')}
      </AppText>
    </Card>
  );
}
