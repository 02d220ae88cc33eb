import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Icon, ListRow, usePressHandler } from '../../components';
import { colors } from '../../constants/theme';
import { useExportPractice } from '../../hooks/useReports';
import { useTranslation } from '../../i18n/LanguageProvider';

export function PracticeExportRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isPending, handlePress } = usePressHandler(useExportPractice());
  return (
    <ListRow
      icon="folder-zip-outline"
      title={t('reports.exportPractice')}
      subtitle={t(isPending ? 'reports.exportingPractice' : 'reports.exportPracticeHint')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="download" color={colors.muted} />
        )
      }
      disabled={isOffline}
      onPress={handlePress}
    />
  );
}
