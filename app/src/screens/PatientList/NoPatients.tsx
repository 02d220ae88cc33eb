import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';

export function NoPatients() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return (
    <EmptyState icon="account-plus-outline" title={t('patients.emptyTitle')} message={t('patients.emptyMessage')}>
      <Button
        variant="secondary"
        icon="file-table-outline"
        label={t('settings.importPatients')}
        {...guardWrite(() => navigation.navigate('Import'))}
      />
    </EmptyState>
  );
}
