import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';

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
