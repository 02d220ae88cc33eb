import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useAccount } from '../auth/useAccount';
import { DiaryProvider } from '../diary/DiaryProvider';
import { PatientIdContext } from '../hooks/usePatientId';
import { usePurgeUnlinkedRecords } from '../hooks/usePurgeUnlinkedRecords';
import { useTranslation } from '../i18n/LanguageProvider';
import { NotificationProvider } from '../notifications/NotificationProvider';
import { Diary } from '../screens/Diary';
import { LinkNutritionist } from '../screens/LinkNutritionist';
import { MyFile } from '../screens/MyFile';
import { Notices } from '../screens/Notices';
import { PatientHome } from '../screens/PatientHome';
import { PatientVisits } from '../screens/PatientVisits';
import { Plan } from '../screens/Plan';
import { PatientRecommendations } from '../screens/Recommendations';
import { PatientReport } from '../screens/Reports';
import { Reschedule } from '../screens/Reschedule';
import { Settings } from '../screens/Settings';
import { ROOT_STACK_PROPS, RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { PATIENT_TABS } from './tabs';
import { getSelectedTab, WideLayout } from './WideLayout';

const TAB_SCREENS = { Home: PatientHome, Diary, Plan, MyFile, Settings };

function PatientTabs() {
  return <TabNavigator tabs={PATIENT_TABS} screens={TAB_SCREENS} />;
}

function renderLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  return (
    <WideLayout tabsRouteName="PatientTabs" tabs={PATIENT_TABS} selectedTab={getSelectedTab(state) ?? 'Home'}>
      {children}
    </WideLayout>
  );
}

export default function PatientNavigator() {
  const { t } = useTranslation();
  const { patientId } = useAccount();
  usePurgeUnlinkedRecords();
  return (
    <PatientIdContext value={patientId ?? null}>
      <DiaryProvider>
        <NotificationProvider>
          <RootStack.Navigator {...ROOT_STACK_PROPS} layout={patientId ? renderLayout : undefined}>
            {patientId !== undefined && (
              <>
                <RootStack.Screen name="PatientTabs" component={PatientTabs} />
                <RootStack.Screen
                  name="PatientNotices"
                  component={Notices}
                  options={{ title: t('tabs.Notices.title') }}
                />
                <RootStack.Screen
                  name="PatientRecommendations"
                  component={PatientRecommendations}
                  options={{ title: t('tabs.Recommendations.title') }}
                />
                <RootStack.Screen
                  name="PatientReport"
                  component={PatientReport}
                  options={{ title: t('tabs.Reports.title') }}
                />
                <RootStack.Screen
                  name="PatientVisits"
                  component={PatientVisits}
                  options={{ title: t('appointments.title') }}
                />
                <RootStack.Screen
                  name="Reschedule"
                  component={Reschedule}
                  options={{ title: t('appointments.reschedule') }}
                />
              </>
            )}
            {/* The key closes these screens when the account gains or loses its record. */}
            <RootStack.Group navigationKey={patientId ?? 'unlinked'}>
              <RootStack.Screen
                name="LinkNutritionist"
                component={LinkNutritionist}
                options={{ title: t('link.title') }}
              />
              <RootStack.Screen
                name="AccountSettings"
                component={Settings}
                options={{ title: t('tabs.Settings.title') }}
              />
            </RootStack.Group>
          </RootStack.Navigator>
        </NotificationProvider>
      </DiaryProvider>
    </PatientIdContext>
  );
}
