import type { Role } from '@mesura/domain/contract';
import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import type { RootStackParams } from './types';

type Audience = Role | 'signedOut';

const CONFIGS: Record<Audience, LinkingOptions<RootStackParams>['config']> = {
  signedOut: {
    initialRouteName: 'Welcome',
    screens: { Welcome: '', SignUp: 'join', ForgotPassword: 'forgot-password' },
  },
  nutritionist: {
    initialRouteName: 'NutritionistTabs',
    screens: {
      NutritionistTabs: {
        screens: {
          Agenda: { path: 'agenda', alias: [''] },
          Patients: 'patients',
          Notices: 'notices',
          Settings: 'settings',
        },
      },
      PatientProfile: {
        path: 'patients/:patientId',
        screens: {
          Evaluation: 'evaluation',
          Measurements: 'measurements',
          Goals: 'goals',
          DiaryReview: 'diary',
          Recommendations: 'recommendations',
          Reports: 'reports',
        },
      },
      PatientDetails: 'patients/:patientId/details',
      VisitBrief: 'patients/:patientId/brief',
      PlanEditor: 'patients/:patientId/plan',
      Import: 'import',
      PracticeSettings: 'settings/practice',
      Subscription: 'subscription',
    },
  },
  patient: {
    initialRouteName: 'PatientTabs',
    screens: {
      PatientTabs: {
        screens: {
          Home: { path: 'home', alias: [''] },
          Diary: 'diary',
          Plan: 'plan',
          MyFile: 'file',
          Settings: 'settings',
        },
      },
      PatientNotices: 'notices',
      PatientRecommendations: 'recommendations',
      PatientReport: 'file/export',
      PatientVisits: 'visits',
      Reschedule: 'visits/:appointmentId/reschedule',
      LinkNutritionist: 'join',
      AccountSettings: 'account',
    },
  },
};

export function createLinking(audience: Audience, serverUrl: string): LinkingOptions<RootStackParams> {
  return { prefixes: ['mesura://', serverUrl], config: CONFIGS[audience] };
}

export function parseEntryPath(audience: Audience, path: string): InitialState | undefined {
  return getStateFromPath(path, CONFIGS[audience]);
}
