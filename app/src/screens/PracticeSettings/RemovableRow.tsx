import type { PracticeSettings } from '@mesura/domain/practices';
import { useIsMutating } from '@tanstack/react-query';
import { useIsOffline } from '../../api/ConnectionProvider';
import { usePractice } from '../../auth/useAccount';
import { IconButton, ListRow, useOverlay } from '../../components';
import { useUpdatePractice } from '../../hooks/usePracticeSettings';
import { useTranslation } from '../../i18n/LanguageProvider';

interface RemovableRowProps {
  label: string;
  setting: keyof Pick<PracticeSettings, 'breaks' | 'timeOff'>;
  index: number;
  onUndo(): Promise<unknown>;
}

/** Shows entry `index` of the list `setting`, with a button that removes it and offers to undo that. */
export function RemovableRow({ label, setting, index, onUndo }: RemovableRowProps) {
  const { t } = useTranslation();
  const entries = usePractice()[setting];
  const { showToast } = useOverlay();
  const { mutateAsync: updatePractice } = useUpdatePractice();
  const isOffline = useIsOffline();
  // Each save replaces the whole list, so a concurrent removal would restore the entry of the previous one.
  const isSaving = useIsMutating() > 0;

  async function removeEntry() {
    await updatePractice({ [setting]: entries.filter((_, entryIndex) => entryIndex !== index) });
    showToast({
      message: t('practice.removed', { label }),
      action: { label: t('common.undo'), onPress: onUndo },
    });
  }

  const button = (
    <IconButton
      icon="trash-can-outline"
      label={t('practice.remove', { label })}
      disabled={isOffline || isSaving}
      onPress={removeEntry}
    />
  );
  return <ListRow title={label} trailing={button} />;
}
