import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { usePurgeTransferredPatients } from '../hooks/usePatients';
import { useTranslation } from '../i18n/LanguageProvider';
import { NotificationProvider } from '../notifications/NotificationProvider';
import { Agenda } from '../screens/Agenda';
import { Import } from '../screens/Import';
import { Notices } from '../screens/Notices';
import { PatientDetails } from '../screens/PatientDetails';
import { PatientListProvider, PatientList, PatientListPane } from '../screens/PatientList';
import { PatientProfile } from '../screens/PatientProfile';
import { PlanEditor } from '../screens/PlanEditor';
import { PracticeSettings } from '../screens/PracticeSettings';
import { Settings } from '../screens/Settings';
import { Subscription } from '../screens/Subscription';
import { VisitBrief } from '../screens/VisitBrief';
import { getRoutePatientId, keyRoutesByPatient } from './keyRoutesByPatient';
import { ROOT_STACK_PROPS, RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { NUTRITIONIST_TABS } from './tabs';
import { getSelectedTab, WideLayout } from './WideLayout';

const TAB_SCREENS = { Agenda, Patients: PatientList, Notices, Settings };

/** The tab that the side rail selects while a screen above the tabs is open. */
const SECTION_TABS: Record<string, string> = {
  Import: 'Patients',
  PracticeSettings: 'Settings',
  Subscription: 'Settings',
};

function NutritionistTabs() {
  return <TabNavigator tabs={NUTRITIONIST_TABS} screens={TAB_SCREENS} />;
}

function renderLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  const route = state.routes[state.index];
  const patientId = getRoutePatientId(route);
  const sectionTab = patientId ? 'Patients' : SECTION_TABS[route?.name ?? ''];
  const selectedTab = sectionTab ?? getSelectedTab(state) ?? 'Agenda';
  const hasListPane = selectedTab === 'Patients' && route?.name !== 'PlanEditor' && route?.name !== 'Import';
  return (
    <WideLayout
      tabsRouteName="NutritionistTabs"
      tabs={NUTRITIONIST_TABS}
      selectedTab={selectedTab}
      listPane={hasListPane && <PatientListPane selectedPatientId={patientId} />}
    >
      {children}
    </WideLayout>
  );
}

export default function NutritionistNavigator() {
  const { t } = useTranslation();
  usePurgeTransferredPatients();
  return (
    <NotificationProvider>
      <PatientListProvider>
        <RootStack.Navigator {...ROOT_STACK_PROPS} layout={renderLayout} UNSTABLE_router={keyRoutesByPatient}>
          <RootStack.Screen name="NutritionistTabs" component={NutritionistTabs} />
          <RootStack.Screen name="PatientProfile" component={PatientProfile} />
          <RootStack.Screen
            name="PatientDetails"
            component={PatientDetails}
            options={{ title: t('patients.details') }}
          />
          <RootStack.Screen name="VisitBrief" component={VisitBrief} options={{ title: t('visits.title') }} />
          <RootStack.Screen name="PlanEditor" component={PlanEditor} options={{ title: t('planEditor.title') }} />
          <RootStack.Screen name="Import" component={Import} options={{ title: t('imports.title') }} />
          <RootStack.Screen
            name="PracticeSettings"
            component={PracticeSettings}
            options={{ title: t('practice.title') }}
          />
          <RootStack.Screen name="Subscription" component={Subscription} options={{ title: t('subscription.title') }} />
        </RootStack.Navigator>
      </PatientListProvider>
    </NotificationProvider>
  );
}
