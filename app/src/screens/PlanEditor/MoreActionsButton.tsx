import { useState } from 'react';
import { ActionSheet, IconButton, useOverlay } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useDiscardPlanDraft } from '../../hooks/usePlans';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { OwnFoodsSheet } from '../OwnFoods';
import { useEditor } from './editorContext';
import { TemplateSheet } from './TemplateSheet';

export function MoreActionsButton() {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { askConfirmation } = useOverlay();
  const { store } = useEditor();
  const { mutateAsync: discardDraft } = useDiscardPlanDraft(usePatientId());
  const [openSheet, setOpenSheet] = useState<'actions' | 'template' | 'ownFoods' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDiscard() {
    const isConfirmed = await askConfirmation({
      title: t('planEditor.discardTitle'),
      message: t('planEditor.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.discardDraft((revision) => revision && discardDraft(revision));
    }
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('planEditor.moreActions')}
        {...guardWrite(() => setOpenSheet('actions'))}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={t('planEditor.moreActions')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'content-save-outline',
              title: t('planEditor.saveTemplate'),
              onPress: () => setOpenSheet('template'),
            },
            { icon: 'chef-hat', title: t('planEditor.ownFoods.title'), onPress: () => setOpenSheet('ownFoods') },
            {
              icon: 'trash-can-outline',
              title: t('planEditor.discardDraft'),
              isDestructive: true,
              onPress: confirmDiscard,
            },
          ]}
        />
      )}
      {openSheet === 'template' && <TemplateSheet onClose={closeSheet} />}
      {openSheet === 'ownFoods' && <OwnFoodsSheet onClose={closeSheet} />}
    </>
  );
}
