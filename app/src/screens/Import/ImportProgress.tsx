import { View } from 'react-native';
import { EmptyState, ProgressBar } from '../../components';
import { useImportProgress } from '../../hooks/useImports';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function ImportProgress({ fileName }: { fileName: string }) {
  const { t } = useTranslation();
  const progress = useImportProgress();
  const status = progress > 0 ? t('imports.saving', { percent: Math.round(progress * 100) }) : t('imports.reading');
  return (
    <EmptyState icon="tray-arrow-up" title={status} message={fileName}>
      <View style={styles.progressBar}>
        <ProgressBar label={t('imports.title')} progress={progress} />
      </View>
    </EmptyState>
  );
}
