import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { type EnergyResult, formatTerms } from '@mesura/domain/energy';
import { formatShortNumber, formatSignedNumber } from '@mesura/domain/numbers';
import { View } from 'react-native';
import { AppText, Banner, Card } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface EnergyCalculationProps {
  result: EnergyResult;
  adjustmentKcal: number;
  measurementDate: CalendarDate | undefined;
}

function Subtotal({ label, kcal }: { label: string; kcal: number }) {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.row}>
      <AppText variant="small" style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText variant="label">{t('targets.kcal', { kcal: formatShortNumber(kcal, useLanguage()) })}</AppText>
    </View>
  );
}

/** Shows each step of an estimate, or why there is none. */
export function EnergyCalculation({ result, adjustmentKcal, measurementDate }: EnergyCalculationProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (result.status === 'outsidePopulation') {
    return <Banner tone="warning" message={t('targets.outsidePopulation')} />;
  }
  if (result.status === 'missingInputs') {
    const names = result.inputNames.map((name) => t(`targets.inputs.${name}`)).join(', ');
    return <Banner tone="warning" message={t('targets.missingInputs', { names })} />;
  }
  const { terms, termSumKcal, activityFactor, totalKcal } = result;
  return (
    <Card tone="accent" style={styles.calculation}>
      <AppText variant="small" color="secondary">
        {formatTerms(terms, language)}
      </AppText>
      <Subtotal label={t(activityFactor ? 'targets.restingEnergy' : 'targets.requirement')} kcal={termSumKcal} />
      {activityFactor !== null && (
        <Subtotal
          label={t('targets.withActivity', { factor: formatShortNumber(activityFactor, language, 3) })}
          kcal={totalKcal}
        />
      )}
      {adjustmentKcal !== 0 && (
        <Subtotal
          label={t('targets.withAdjustment', { kcal: formatSignedNumber(adjustmentKcal, language, 0) })}
          kcal={totalKcal + adjustmentKcal}
        />
      )}
      {measurementDate !== undefined && (
        <AppText variant="caption" color="muted">
          {t('targets.measuredOn', { date: formatDate(measurementDate, language) })}
        </AppText>
      )}
    </Card>
  );
}
