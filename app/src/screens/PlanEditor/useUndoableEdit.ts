import { useOverlay } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

/** Returns a function that runs `applyEdit` and shows `message` with an undo action. */
export function useUndoableEdit(): (message: string, applyEdit: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { store, content } = useEditor();

  return async (message, applyEdit) => {
    await applyEdit();
    const editedContent = store.getState().content;

    function undoEdit() {
      if (store.getState().content === editedContent) {
        store.setContent(content);
      } else {
        showToast({ message: t('planEditor.undoUnavailable'), isError: true });
      }
    }

    showToast({ message, action: { label: t('common.undo'), onPress: undoEdit } });
  };
}
