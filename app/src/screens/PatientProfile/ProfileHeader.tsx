import { calculateAge } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, ScreenHeader } from '../../components';
import { useNextAppointment } from '../../hooks/useAppointments';
import { usePracticeToday } from '../../hooks/useClock';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { BookVisitButton } from '../AppointmentEditor';
import { AllergyPill } from '../Evaluation';
import { FinishVisitButton } from '../FinishVisit';
import { ArchivedBanner } from './ArchivedBanner';
import { ProfileMenuButton } from './ProfileMenuButton';
import { styles } from './styles';

export function ProfileHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const today = usePracticeToday();
  const { formatLastVisit } = useDateTexts();
  const formatVisitTime = useFormatVisitTime();
  const nextVisit = useNextAppointment(patient.id);
  const params = { patientId: patient.id };
  const facts = [
    patient.birthDate && t('patients.age', { count: calculateAge(patient.birthDate, today) }),
    isWide && patient.sex && t(`patients.sexes.${patient.sex}`),
    nextVisit
      ? t('patients.nextVisit', { time: formatVisitTime(nextVisit.startsAt) })
      : formatLastVisit(patient.lastVisit),
  ];
  const briefButtonProps = { label: t('visits.title'), onPress: () => navigation.navigate('VisitBrief', params) };
  return (
    <>
      <ScreenHeader
        hasBackButton={!isWide}
        avatarName={patient.name}
        title={patient.name}
        subtitle={facts.filter(Boolean).join(' · ')}
      >
        <ProfileMenuButton patient={patient} />
      </ScreenHeader>
      <View style={styles.actionRow}>
        <AllergyPill />
        <View style={[styles.actions, isWide && styles.wideActions]}>
          <IconButton
            icon="card-account-details-outline"
            label={t('patients.details')}
            onPress={() => navigation.navigate('PatientDetails', params)}
          />
          {isWide ? (
            <Button variant="secondary" {...briefButtonProps} />
          ) : (
            <IconButton icon="clipboard-text-outline" {...briefButtonProps} />
          )}
          <BookVisitButton />
          <FinishVisitButton />
        </View>
      </View>
      <ArchivedBanner />
    </>
  );
}
