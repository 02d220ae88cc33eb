import { formatDate } from '@mesura/domain/dates';
import type { VisitNote } from '@mesura/domain/visits';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { AppText, Button, Card, IconButton, PagedList, Pill, QueryView } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePatientId } from '../../hooks/usePatientId';
import { useVisitNotes } from '../../hooks/useVisits';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { NoteSheet } from './NoteSheet';
import { styles } from './styles';

export function NotesCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { user } = useAccount();
  const guardWrite = useWriteGuard();
  const notesQuery = useVisitNotes(usePatientId());
  const [isAdding, setIsAdding] = useState(false);
  const [editedNote, setEditedNote] = useState<VisitNote | null>(null);

  function renderNote(note: VisitNote) {
    return (
      <View key={note.id} style={styles.note}>
        <View style={layoutStyles.spacedRow}>
          <View style={layoutStyles.fill}>
            <AppText variant="strong">{formatDate(note.date, language)}</AppText>
            <AppText variant="caption" color="muted">
              {note.correctedAt ? t('visits.notes.correctedBy', { author: note.authorName }) : note.authorName}
            </AppText>
          </View>
          {note.authorId === user.id && (
            <IconButton
              icon="pencil-outline"
              label={t('visits.notes.edit')}
              {...guardWrite(() => setEditedNote(note))}
            />
          )}
        </View>
        <AppText selectable color="secondary">
          {note.body}
        </AppText>
      </View>
    );
  }

  return (
    <Card
      title={t('visits.notes.title')}
      action={
        <Button variant="text" icon="plus" label={t('visits.notes.add')} {...guardWrite(() => setIsAdding(true))} />
      }
    >
      <Pill icon="eye-off-outline" label={t('visits.notes.privacy')} />
      <QueryView query={notesQuery}>
        {(notes) =>
          notes.length > 0 ? (
            <PagedList items={notes} initialCount={5} renderItem={renderNote} />
          ) : (
            <AppText color="secondary">{t('visits.notes.empty')}</AppText>
          )
        }
      </QueryView>
      {isAdding && <NoteSheet onClose={() => setIsAdding(false)} />}
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
    </Card>
  );
}
