import type { IconName } from '../components';
import type { NutritionistTabParams, PatientTabParams, ProfileTabParams } from './types';

export type TabName = keyof NutritionistTabParams | keyof PatientTabParams | keyof ProfileTabParams;

export const NUTRITIONIST_TABS = ['Agenda', 'Patients', 'Notices', 'Settings'] as const;

export const PATIENT_TABS = ['Home', 'Diary', 'Plan', 'MyFile', 'Settings'] as const;

export const PROFILE_TABS = [
  'Evaluation',
  'Measurements',
  'Goals',
  'DiaryReview',
  'Recommendations',
  'Reports',
] as const;

export const TAB_ICONS: Record<TabName, IconName> = {
  Agenda: 'calendar-month',
  Patients: 'account-group',
  Notices: 'bell',
  Settings: 'cog',
  Home: 'home',
  Diary: 'food-apple',
  Plan: 'silverware-fork-knife',
  MyFile: 'chart-line',
  Evaluation: 'clipboard-text',
  Measurements: 'scale-bathroom',
  Goals: 'target',
  DiaryReview: 'food-apple',
  Recommendations: 'lightbulb-on',
  Reports: 'file-chart',
};

export interface TabListProps {
  tabs: readonly TabName[];
  selectedTab: string | undefined;
  onSelect(tab: TabName): void;
}
