import type { AttentionReason } from '@mesura/domain/attention';
import { formatMetricChange, METRIC_NAMES } from '@mesura/domain/measurements';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export type ReasonTexts = ReturnType<typeof useReasonTexts>;

function getMessageKey(reason: AttentionReason) {
  return reason.kind === 'inviteExpiring' && reason.isExpired ? 'inviteExpired' : reason.kind;
}

export function useReasonTexts() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatShortDate } = useDateTexts();

  function formatValues(reason: AttentionReason) {
    return {
      dayCount: 'dayCount' in reason && reason.dayCount,
      date: 'date' in reason && formatShortDate(reason.date),
      metric: 'metric' in reason && METRIC_NAMES[reason.metric][language],
      change: 'change' in reason && formatMetricChange(reason.metric, reason.change, language),
    };
  }

  return {
    formatShortDate,
    formatLabel: (reason: AttentionReason) => t(`attention.labels.${getMessageKey(reason)}`, formatValues(reason)),
    formatDescription: (reason: AttentionReason) =>
      t(`attention.descriptions.${getMessageKey(reason)}`, formatValues(reason)),
  };
}
