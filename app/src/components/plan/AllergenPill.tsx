import type { Allergies } from '@mesura/domain/evaluations';
import { describeAllergenFlag, findAllergenFlag, type PlanFood } from '@mesura/domain/plans';
import { Pill } from '..';
import { useLanguage } from '../../i18n/LanguageProvider';

/** Renders nothing when `allergies` does not flag `food`. */
export function AllergenPill({ food, allergies }: { food: PlanFood; allergies: Allergies }) {
  const language = useLanguage();
  const flag = findAllergenFlag(food, allergies);
  return (
    flag && (
      <Pill
        tone={flag.kind === 'conflict' ? 'danger' : 'warning'}
        icon="alert"
        label={describeAllergenFlag(flag, language)}
      />
    )
  );
}
