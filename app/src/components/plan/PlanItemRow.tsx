import type { Allergies } from '@mesura/domain/evaluations';
import { getServingAmount, type PlanServing } from '@mesura/domain/plans';
import type { PropsWithChildren } from 'react';
import { AppText } from '..';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ServingRow } from '../food/ServingRow';
import { AllergenPill } from './AllergenPill';

interface PlanItemRowProps extends PropsWithChildren {
  serving: PlanServing;
  swaps: PlanServing[];
  allergies: Allergies;
  onPress?(): void;
}

/** A planned food with its allergen flag and the names of its swaps. `children` are further badges. */
export function PlanItemRow({ serving, swaps, allergies, onPress, children }: PlanItemRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const badges = (
    <>
      <AllergenPill food={serving.food} allergies={allergies} />
      {children}
    </>
  );
  return (
    <ServingRow
      name={serving.food.name[language]}
      size={serving}
      kcal={getServingAmount(serving, 'kcal')}
      badge={badges}
      onPress={onPress}
    >
      {swaps.length > 0 && (
        <AppText variant="caption" color="info" numberOfLines={1}>
          {t('plans.swapSummary', { names: swaps.map(({ food }) => food.name[language]).join(' · ') })}
        </AppText>
      )}
    </ServingRow>
  );
}
