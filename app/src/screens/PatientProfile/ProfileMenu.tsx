import type { Patient } from '@mesura/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { ActionSheet, type ListRowProps } from '../../components';
import { usePatientAttention, useSetArchived } from '../../hooks/useAttention';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';

export function ProfileMenu({ patient: { id: patientId, name }, onClose }: { patient: Patient; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { data: attention } = usePatientAttention(patientId);
  const { mutateAsync: setArchived } = useSetArchived(patientId);
  const actions: ListRowProps[] = [
    {
      icon: 'clipboard-text-outline',
      title: t('visits.title'),
      onPress: () => navigation.navigate('VisitBrief', { patientId }),
    },
    {
      icon: 'card-account-details-outline',
      title: t('patients.details'),
      onPress: () => navigation.navigate('PatientDetails', { patientId }),
    },
    attention?.isArchived
      ? { icon: 'archive-arrow-up-outline', title: t('patients.restore'), ...guardWrite(() => setArchived(false)) }
      : {
          icon: 'archive-outline',
          title: t('patients.archive'),
          subtitle: t('patients.archiveHint'),
          ...guardWrite(() => setArchived(true)),
        },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
