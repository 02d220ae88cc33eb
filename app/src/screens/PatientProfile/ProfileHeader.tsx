import type { Patient } from '@mesura/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { BookVisitButton } from '../AppointmentEditor';
import { FinishVisitButton } from '../FinishVisit';
import { ArchivedBanner } from './ArchivedBanner';
import { PatientIdentity } from './PatientIdentity';
import { ProfileMenu } from './ProfileMenu';
import { styles } from './styles';

export function ProfileHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuButton = (
    <IconButton icon="dots-vertical" label={t('patients.moreActions')} onPress={() => setIsMenuOpen(true)} />
  );
  const params = { patientId: patient.id };
  const briefButtonProps = { label: t('visits.title'), onPress: () => navigation.navigate('VisitBrief', params) };
  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <PatientIdentity patient={patient} menuButton={menuButton} />
        <View style={[styles.actions, isWide && styles.wideActions]}>
          <IconButton
            icon="card-account-details-outline"
            label={t('patients.details')}
            onPress={() => navigation.navigate('PatientDetails', params)}
          />
          {isWide ? (
            <Button variant="secondary" {...briefButtonProps} />
          ) : (
            <IconButton icon="clipboard-text-clock-outline" {...briefButtonProps} />
          )}
          <BookVisitButton />
          <FinishVisitButton />
          {isWide && menuButton}
        </View>
      </View>
      <ArchivedBanner />
      {isMenuOpen && <ProfileMenu patient={patient} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
