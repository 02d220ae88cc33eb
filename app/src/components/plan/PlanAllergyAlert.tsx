import { describeAllergies } from '@mesura/domain/evaluations';
import { listAllergenFlags } from '@mesura/domain/plans';
import { Banner } from '..';
import { useAccount } from '../../auth/useAccount';
import { usePatientId } from '../../hooks/usePatientId';
import { useCurrentPlan } from '../../hooks/usePlans';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Warns either role when a new allergy, or a correction to a food's allergens, concerns the plan in force. */
export function PlanAllergyAlert() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { role } = useAccount().user;
  const { data: plan } = useCurrentPlan(usePatientId());
  if (!plan?.allergyAlert) {
    return null;
  }
  const names = listAllergenFlags(plan.content, plan.allergyAlert).map(({ food }) => food.name[language]);
  const sentences = [
    t('plans.allergyAlert.summary', { allergies: describeAllergies(plan.allergyAlert, language) }),
    names.length > 0 && t('plans.allergyAlert.foods', { names: names.join('; ') }),
    t(`plans.allergyAlert.${role}`),
  ];
  return <Banner tone="danger" message={sentences.filter(Boolean).join(' ')} />;
}
