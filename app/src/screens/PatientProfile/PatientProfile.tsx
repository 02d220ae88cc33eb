import { Deferred, QueryView, Screen, ScreenHeader } from '../../components';
import { PatientIdContext } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PillTabBar } from '../../navigation/PillTabBar';
import { TabNavigator } from '../../navigation/TabNavigator';
import { PROFILE_TABS } from '../../navigation/tabs';
import type { RootScreenProps } from '../../navigation/types';
import { DiaryReview } from '../DiaryReview';
import { Evaluation } from '../Evaluation';
import { Goals } from '../Goals';
import { Measurements } from '../Measurements';
import { Recommendations } from '../Recommendations';
import { Reports } from '../Reports';
import { ProfileHeader } from './ProfileHeader';

const TAB_SCREENS = { Evaluation, Measurements, Goals, DiaryReview, Recommendations, Reports };

export function PatientProfile({ route }: RootScreenProps<'PatientProfile'>) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const patientQuery = usePatient(patientId);
  const header = patientQuery.data ? (
    <ProfileHeader patient={patientQuery.data} />
  ) : (
    <ScreenHeader hasBackButton title={t('patients.file')} />
  );
  // The key discards the state of every tab when another patient opens.
  return (
    <PatientIdContext key={patientId} value={patientId}>
      <Screen header={header}>
        <QueryView query={patientQuery}>
          {() => (
            <Deferred>
              <TabNavigator
                tabs={PROFILE_TABS}
                screens={TAB_SCREENS}
                initialTab="Measurements"
                WideTabBar={PillTabBar}
                backBehavior="none"
              />
            </Deferred>
          )}
        </QueryView>
      </Screen>
    </PatientIdContext>
  );
}
