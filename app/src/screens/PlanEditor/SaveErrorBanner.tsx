import { View } from 'react-native';
import { describeError, hasErrorCode, NetworkError } from '../../api/errors';
import { Banner, Button } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import { useUndoableEdit } from './useUndoableEdit';

export function SaveErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { store } = useEditor();
  const applyUndoableEdit = useUndoableEdit();
  if (!error) {
    return null;
  }
  if (hasErrorCode(error, 'draft_conflict')) {
    return (
      <>
        <Banner tone="danger" message={describeError(error)} />
        <View style={layoutStyles.wrappingRow}>
          <Button variant="secondary" label={t('planEditor.keepThisDraft')} onPress={store.overwriteServerDraft} />
          <Button
            variant="secondary"
            label={t('planEditor.loadOtherDraft')}
            onPress={() => applyUndoableEdit(t('planEditor.otherDraftLoaded'), store.loadServerDraft)}
          />
        </View>
      </>
    );
  }
  const reason = error instanceof NetworkError ? '' : `${describeError(error)} `;
  return (
    <Banner
      tone="warning"
      message={reason + t('planEditor.keptOnDevice')}
      action={<Button variant="text" label={t('common.retry')} onPress={store.flush} />}
    />
  );
}
