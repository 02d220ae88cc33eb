import { View } from 'react-native';
import { IconButton, type IconName, ListRow, useOverlay } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';

interface LibraryRowProps {
  icon: IconName;
  name: string;
  summary: string;
  onOpen(): unknown;
  onDelete(): Promise<unknown>;
}

/** A template, food or recipe of the practice, with a delete button that asks first. */
export function LibraryRow({ icon, name, summary, onOpen, onDelete }: LibraryRowProps) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { askConfirmation } = useOverlay();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('planEditor.deleteTitle', { name }),
      message: t('planEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
    }
  }

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <ListRow icon={icon} title={name} subtitle={summary} trailing={null} {...guardWrite(onOpen)} />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('planEditor.deleteNamed', { name })}
        {...guardWrite(confirmDeletion)}
      />
    </View>
  );
}
