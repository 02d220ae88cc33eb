import type { CalendarDate } from '@mesura/domain/dates';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type NutritionistTabParams = {
  Agenda: { date?: CalendarDate } | undefined;
  Patients: undefined;
  Notices: undefined;
  Settings: undefined;
};

export type PatientTabParams = {
  Home: undefined;
  Diary: { date?: CalendarDate } | undefined;
  Plan: undefined;
  MyFile: undefined;
  Settings: undefined;
};

export type ProfileTabParams = {
  Evaluation: undefined;
  Measurements: undefined;
  Goals: undefined;
  DiaryReview: { view?: 'diary' | 'plan'; date?: CalendarDate } | undefined;
  Recommendations: undefined;
  Reports: undefined;
};

export type RootStackParams = {
  Welcome: { code?: string } | undefined;
  SignUp: { code?: string } | undefined;
  ForgotPassword: undefined;

  NutritionistTabs: NavigatorScreenParams<NutritionistTabParams> | undefined;
  PatientProfile: { patientId: string } & NavigatorScreenParams<ProfileTabParams>;
  PatientDetails: { patientId: string };
  VisitBrief: { patientId: string };
  PlanEditor: { patientId: string };
  Import: { patientId?: string } | undefined;
  PracticeSettings: undefined;
  Subscription: undefined;

  PatientTabs: NavigatorScreenParams<PatientTabParams> | undefined;
  PatientNotices: undefined;
  PatientRecommendations: undefined;
  PatientReport: undefined;
  PatientVisits: undefined;
  Reschedule: { appointmentId: string };
  LinkNutritionist: { code?: string } | undefined;
  AccountSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
