import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { type Goal, isGoalOverdue } from '@mesura/domain/goals';
import { formatShortMetricValue } from '@mesura/domain/measurements';
import { View } from 'react-native';
import { AppText, Pill, ProgressBar } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function GoalProgress({ goal, today }: { goal: Goal; today: CalendarDate }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { metric, status, latestValue, progressPct, deadline, achievedDate } = goal;
  const metricName = t(`measurements.metrics.${metric}`);
  const formatValue = (value: number) => formatShortMetricValue(metric, value, language);
  const facts = [
    t('goals.range', { start: formatValue(goal.startValue), target: formatValue(goal.targetValue) }),
    status === 'active' && deadline && t('goals.dueBy', { date: formatDate(deadline, language) }),
    status === 'achieved' && achievedDate && t('goals.achievedOn', { date: formatDate(achievedDate, language) }),
    latestValue !== null && t('goals.latest', { value: formatValue(latestValue) }),
  ];
  return (
    <View style={styles.progress}>
      <View style={[layoutStyles.spacedRow, styles.titleRow]}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
          <AppText variant="strong">{metricName}</AppText>
          {status === 'achieved' && <Pill tone="accent" icon="check" label={t('goals.statuses.achieved')} />}
          {status === 'dropped' && <Pill label={t('goals.statuses.dropped')} />}
          {isGoalOverdue(goal, today) && <Pill tone="warning" icon="clock-alert-outline" label={t('goals.overdue')} />}
        </View>
        {progressPct === null ? (
          <AppText variant="small" color="secondary">
            {t('goals.noData')}
          </AppText>
        ) : (
          <AppText variant="strong">{`${progressPct}%`}</AppText>
        )}
      </View>
      <ProgressBar
        label={t('goals.barLabel', { metric: metricName })}
        progress={(progressPct ?? 0) / 100}
        color={status === 'dropped' ? colors.muted : colors.accent}
      />
      <AppText variant="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
