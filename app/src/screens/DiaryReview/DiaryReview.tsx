import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { ChipGroup, ScrollContent } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { ProfileTabParams } from '../../navigation/types';
import { PlanOverview } from '../PlanOverview';
import { WeekReview } from './WeekReview';

export function DiaryReview() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ProfileTabParams, 'DiaryReview'>>();
  const { params } = useRoute<RouteProp<ProfileTabParams, 'DiaryReview'>>();
  const selectedView = params?.view === 'plan' ? 'plan' : 'diary';
  const viewOptions = [
    { value: 'diary', label: t('tabs.Diary.title') },
    { value: 'plan', label: t('tabs.Plan.title') },
  ] as const;
  return (
    <ScrollContent>
      <ChipGroup
        label={t('diaryReview.view')}
        options={viewOptions}
        value={selectedView}
        onChange={(view) => navigation.setParams({ view })}
      />
      {selectedView === 'plan' ? <PlanOverview /> : <WeekReview />}
    </ScrollContent>
  );
}
