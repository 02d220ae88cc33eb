import type { TargetInput } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import {
  formatNutrient,
  KCAL_PER_GRAM,
  type Macronutrient,
  MACRONUTRIENTS,
  NUTRIENT_NAMES,
  NUTRIENT_UNITS,
  type Nutrients,
} from '@mesura/domain/nutrients';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, Card, ProgressBar, ProgressRing } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

const MACRO_COLORS: Record<Macronutrient, string> = {
  proteinG: colors.protein,
  carbsG: colors.carbs,
  fatG: colors.fat,
};

interface IntakeProps {
  totals: Nutrients;
  target: Omit<TargetInput, 'startDate'> | null | undefined;
}

/** The bar shows progress towards the macro's target or, without one, the macro's share of the energy. */
function MacroBar({ macronutrient, totals, target }: IntakeProps & { macronutrient: Macronutrient }) {
  const language = useLanguage();
  const name = NUTRIENT_NAMES[macronutrient][language];
  const grams = totals[macronutrient] ?? (totals.kcal === 0 ? 0 : null);
  const targetGrams = target?.[macronutrient];
  const fullBarGrams = targetGrams || totals.kcal / KCAL_PER_GRAM[macronutrient];
  const amount = grams === null ? '–' : formatNumber(grams, language);
  return (
    <View style={layoutStyles.compactColumn}>
      <View style={layoutStyles.spacedRow}>
        <AppText variant="caption" color="secondary">
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {targetGrams
            ? `${amount} / ${formatNutrient(macronutrient, targetGrams, language)}`
            : formatNutrient(macronutrient, grams, language)}
        </AppText>
      </View>
      <ProgressBar
        label={name}
        progress={grams && fullBarGrams ? grams / fullBarGrams : 0}
        color={MACRO_COLORS[macronutrient]}
        height={6}
      />
    </View>
  );
}

/** The energy ring and macro bars of a day. `children` appear under them. */
export function IntakeCard({ totals, target, children }: PropsWithChildren<IntakeProps>) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <View style={styles.intake}>
        <ProgressRing
          progress={target ? totals.kcal / target.dailyKcal : 0}
          value={formatNumber(totals.kcal, language)}
          caption={
            target ? t('foods.ofTarget', { target: formatNumber(target.dailyKcal, language) }) : NUTRIENT_UNITS.kcal
          }
        />
        <View style={styles.macros}>
          {MACRONUTRIENTS.map((macronutrient) => (
            <MacroBar key={macronutrient} macronutrient={macronutrient} totals={totals} target={target} />
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}
