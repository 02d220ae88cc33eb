import { formatDate, getCalendarDate, type Instant } from '@mesura/domain/dates';
import type { Recommendation } from '@mesura/domain/recommendations';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, Card, Pill } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface RecommendationCardProps extends PropsWithChildren {
  recommendation: Recommendation;
  maxLineCount?: number;
}

/** `children` are the actions under the text. */
export function RecommendationCard({ recommendation, maxLineCount, children }: RecommendationCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, body, authorName, publishedAt, correctedAt } = recommendation;
  const formatDay = (instant: Instant) => formatDate(getCalendarDate(instant), language);
  return (
    <Card style={styles.card}>
      <Pill
        tone="warning"
        icon="lightbulb-on"
        label={t('recommendations.byline', { name: authorName, date: formatDay(publishedAt) })}
      />
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText selectable color="secondary" numberOfLines={maxLineCount}>
        {body}
      </AppText>
      {correctedAt !== null && (
        <AppText variant="caption" color="muted">
          {t('recommendations.correctedOn', { date: formatDay(correctedAt) })}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}
