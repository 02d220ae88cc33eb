import type { CalendarDate } from '@mesura/domain/dates';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { AppText, Button, Card, IconButton, Pill, useOverlay } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePatientId } from '../../hooks/usePatientId';
import { useDeleteDiaryComment, useDiaryComments } from '../../hooks/useVisits';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { DiaryCommentSheet } from './DiaryCommentSheet';

export function DiaryCommentCard({ date }: { date: CalendarDate }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { askConfirmation } = useOverlay();
  const guardWrite = useWriteGuard();
  const patientId = usePatientId();
  const comments = useDiaryComments(patientId).data?.filter((comment) => comment.date === date);
  const { mutateAsync: deleteComment } = useDeleteDiaryComment(patientId);
  const [isWriting, setIsWriting] = useState(false);

  async function confirmDeletion(commentId: string) {
    const isConfirmed = await askConfirmation({
      title: t('visits.comments.deleteTitle'),
      message: t('visits.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment(commentId);
    }
  }

  return (
    <>
      {comments?.map(({ id, authorId, authorName, body }) => (
        <Card key={id} tone="info" style={layoutStyles.row}>
          <View style={[layoutStyles.fill, layoutStyles.column]}>
            <Pill tone="info" icon="comment-text-outline" label={t('visits.comments.from', { author: authorName })} />
            <AppText selectable>{body}</AppText>
          </View>
          {authorId === user.id && (
            <IconButton
              icon="trash-can-outline"
              label={t('visits.comments.delete')}
              {...guardWrite(() => confirmDeletion(id))}
            />
          )}
        </Card>
      ))}
      {user.role === 'nutritionist' && (
        <Button
          variant="secondary"
          icon="comment-text-outline"
          label={t('visits.comments.add')}
          {...guardWrite(() => setIsWriting(true))}
        />
      )}
      {isWriting && <DiaryCommentSheet date={date} onClose={() => setIsWriting(false)} />}
    </>
  );
}
