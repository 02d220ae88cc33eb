import { formatDate } from '@mesura/domain/dates';
import {
  findImplausibleJumps,
  formatShortMetricValue,
  type ImplausibleJump,
  type MeasurementSeries,
  type MetricReading,
} from '@mesura/domain/measurements';
import { useOverlay } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Returns a function that resolves to true when `reading` is plausible beside `measurements`, or is confirmed. */
export function useJumpConfirmation(): (reading: MetricReading, measurements: MeasurementSeries) => Promise<boolean> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { askConfirmation } = useOverlay();

  function describeJump({ metric, value, reference }: ImplausibleJump): string {
    return t('measurements.jump.description', {
      metric: t(`measurements.metrics.${metric}`),
      value: formatShortMetricValue(metric, value, language),
      reference: formatShortMetricValue(metric, reference.value, language),
      date: formatDate(reference.date, language),
    });
  }

  return async (reading, measurements) => {
    const jumps = findImplausibleJumps(reading, measurements);
    return (
      jumps.length === 0 ||
      askConfirmation({
        title: t('measurements.jump.title'),
        message: jumps.map(describeJump).join('\n'),
        confirmLabel: t('measurements.jump.confirm'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  };
}
