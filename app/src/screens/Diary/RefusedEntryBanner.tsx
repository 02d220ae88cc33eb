import { formatDate } from '@mesura/domain/dates';
import type { DiaryEntry } from '@mesura/domain/diary';
import { Banner, Button } from '../../components';
import { useQueuedChanges } from '../../diary/useDiaryQueue';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Names the first entry that the server refused, because its day may not be the one on screen. */
export function RefusedEntryBanner({ onOpenEntry }: { onOpenEntry(entry: DiaryEntry): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const entry = useQueuedChanges().find(({ refusalReason }) => refusalReason !== undefined)?.entry;
  if (!entry) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('diary.refusedNotice', { name: entry.foodName, date: formatDate(entry.date, language, 'dayMonth') })}
      action={<Button variant="text" label={t('common.edit')} onPress={() => onOpenEntry(entry)} />}
    />
  );
}
