import { describePlanVersion, type MealPlan } from '@mesura/domain/plans';
import { useState } from 'react';
import { ChipGroup, EmptyState, QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { PlanFileButtons } from '../../components/plan/PlanFileButtons';
import { useToday } from '../../hooks/useClock';
import { usePatientId } from '../../hooks/usePatientId';
import { useCurrentPlan } from '../../hooks/usePlans';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { OpenDiaryButton } from './OpenDiaryButton';
import { PlannedDay } from './PlannedDay';
import { ShoppingList } from './ShoppingList';

const VIEWS = ['meals', 'shoppingList'] as const;

function PlanViews({ plan }: { plan: MealPlan }) {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('meals');
  const options = VIEWS.map((value) => ({ value, label: t(`plans.${value}`) }));
  return (
    <>
      <PlanAllergyAlert />
      <ChipGroup label={t('plans.view')} options={options} value={view} onChange={(value) => setView(value)} />
      {view === 'meals' ? <PlannedDay key={today} plan={plan} today={today} /> : <ShoppingList plan={plan} />}
    </>
  );
}

export function Plan() {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useCurrentPlan(usePatientId());
  const plan = query.data;
  const subtitle = plan ? describePlanVersion(plan, language) : undefined;
  const header = (
    <ScreenHeader title={t('plans.title')} subtitle={subtitle}>
      {plan && <PlanFileButtons version={plan} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryView query={query}>
          {() =>
            plan ? (
              <PlanViews plan={plan} />
            ) : (
              <EmptyState
                icon="silverware-fork-knife"
                title={t('plans.emptyTitle')}
                message={t('plans.emptyForPatient')}
              >
                <OpenDiaryButton />
              </EmptyState>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
