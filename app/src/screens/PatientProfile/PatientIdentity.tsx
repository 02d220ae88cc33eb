import { calculateAge } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Avatar, ScreenHeader } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useNextAppointment } from '../../hooks/useAppointments';
import { usePracticeToday } from '../../hooks/useClock';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AllergyPill } from '../Evaluation';
import { styles } from './styles';

/** In a narrower window, the name needs the avatar's space. */
const AVATAR_MIN_WINDOW_WIDTH = 360;

/** `menuButton` ends the title row on a phone. A wide screen shows it with the other actions instead. */
export function PatientIdentity({ patient, menuButton }: { patient: Patient; menuButton: ReactNode }) {
  const { id, name, birthDate, sex, lastVisit } = patient;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const today = usePracticeToday();
  const { formatLastVisit } = useDateTexts();
  const formatVisitTime = useFormatVisitTime();
  const nextVisit = useNextAppointment(id);
  const facts = [
    birthDate && t('patients.age', { count: calculateAge(birthDate, today) }),
    isWide && sex && t(`patients.sexes.${sex}`),
    nextVisit ? t('patients.nextVisit', { time: formatVisitTime(nextVisit.startsAt) }) : formatLastVisit(lastVisit),
  ];
  const subtitle = facts.filter(Boolean).join(' · ');

  if (!isWide) {
    const avatarName = width / fontScale >= AVATAR_MIN_WINDOW_WIDTH ? name : undefined;
    return (
      <>
        <View style={styles.titleRow}>
          <ScreenHeader hasBackButton avatarName={avatarName} title={name} subtitle={subtitle}>
            {menuButton}
          </ScreenHeader>
        </View>
        <AllergyPill />
      </>
    );
  }
  return (
    <View style={styles.wideIdentity}>
      <Avatar name={name} />
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.wrappingRow}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AllergyPill />
        </View>
        <AppText variant="small" color="secondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}
