import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { describeError, hasErrorCode, NetworkError } from '../../api/errors';
import { Banner, Button } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import { styles } from './styles';
import { useUndoableEdit } from './useUndoableEdit';

export function SaveErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { store } = useEditor();
  const applyUndoableEdit = useUndoableEdit();
  if (!error) {
    return null;
  }
  if (hasErrorCode(error, 'draft_conflict')) {
    return (
      <>
        <Banner tone="danger" message={`${describeError(error)} ${t('planEditor.chooseDraft')}`} />
        <View style={[layoutStyles.row, styles.conflictActions]}>
          <Button
            variant="secondary"
            label={t('planEditor.keepThisDraft')}
            disabled={isOffline}
            onPress={store.overwriteServerDraft}
            style={styles.conflictAction}
          />
          <Button
            variant="secondary"
            label={t('planEditor.loadOtherDraft')}
            disabled={isOffline}
            onPress={() => applyUndoableEdit(t('planEditor.otherDraftLoaded'), store.loadServerDraft)}
            style={styles.conflictAction}
          />
        </View>
      </>
    );
  }
  // `useDraftStore` retries on reconnection.
  if (isOffline) {
    return <Banner icon="content-save-outline" message={t('planEditor.keptOnDevice')} />;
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
