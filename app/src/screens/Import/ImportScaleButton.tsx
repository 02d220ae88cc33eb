import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';

export function ImportScaleButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const patientId = usePatientId();
  return (
    <Button
      variant="secondary"
      icon="scale-bathroom"
      label={t('imports.scale.title')}
      {...guardWrite(() => navigation.navigate('Import', { patientId }))}
    />
  );
}
