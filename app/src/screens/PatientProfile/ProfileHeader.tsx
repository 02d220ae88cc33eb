import { calculateAge } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useIsWide } from '../../hooks/useIsWide';
import { useLastVisitText } from '../../hooks/useLastVisitText';
import { BookVisitButton } from '../AppointmentEditor';
import { AllergyPill } from '../Evaluation';

export function ProfileHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const today = usePracticeToday();
  const lastVisitText = useLastVisitText(patient.lastVisit);
  const facts = [
    patient.birthDate && t('patients.age', { count: calculateAge(patient.birthDate, today) }),
    isWide && patient.sex && t(`patients.sexes.${patient.sex}`),
    lastVisitText,
  ];
  return (
    <>
      <ScreenHeader
        hasBackButton={!isWide}
        avatarName={patient.name}
        title={patient.name}
        subtitle={facts.filter(Boolean).join(' · ')}
      >
        <BookVisitButton />
        <IconButton
          icon="card-account-details-outline"
          label={t('patients.details')}
          onPress={() => navigation.navigate('PatientDetails', { patientId: patient.id })}
        />
      </ScreenHeader>
      <AllergyPill />
    </>
  );
}
