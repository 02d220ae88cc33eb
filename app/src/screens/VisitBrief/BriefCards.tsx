import type { Brief, GoalChange } from '@mesura/domain/visits';
import { View } from 'react-native';
import { AppText, Card, Columns, StatTile } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePracticeToday } from '../../hooks/useClock';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalProgress } from '../Goals';
import { AverageIntakeCard, DaysLoggedCard, TopFoodsCard } from './DiaryCards';
import { EmptySectionCard } from './EmptySectionCard';
import { useBriefTexts } from './useBriefTexts';

function GoalsCard({ goals }: { goals: GoalChange[] }) {
  const { t } = useTranslation();
  const today = usePracticeToday();
  return (
    <Card title={t('visits.brief.goals')}>
      {goals.map(({ goal, previousProgressPct }) => (
        <View key={goal.id}>
          <GoalProgress goal={goal} today={today} />
          {previousProgressPct !== null && previousProgressPct !== goal.progressPct && (
            <AppText variant="caption" color="secondary">
              {t('visits.brief.previousProgress', { percent: previousProgressPct })}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

export function BriefCards({ brief }: { brief: Brief }) {
  const { t } = useTranslation();
  const { formatPeriod, formatMetric } = useBriefTexts();
  const { lastVisit, metrics, goals, diary } = brief;
  const isUnmeasuredSinceVisit =
    lastVisit !== null && metrics.length > 0 && metrics.every(({ latest }) => latest.date <= lastVisit);
  return (
    <>
      <AppText role="heading" variant="label" color="secondary">
        {formatPeriod(brief)}
      </AppText>
      {isUnmeasuredSinceVisit && (
        <AppText variant="caption" color="muted">
          {t('visits.brief.noNewMeasurements')}
        </AppText>
      )}
      {metrics.length > 0 ? (
        <Columns minWidth={124}>
          {metrics.map((metricChange) => (
            <StatTile key={metricChange.metric} {...formatMetric(metricChange)} />
          ))}
        </Columns>
      ) : (
        <EmptySectionCard tab="Measurements" />
      )}
      <Columns minWidth={280}>
        <View style={layoutStyles.column}>
          {goals.length > 0 ? <GoalsCard goals={goals} /> : <EmptySectionCard tab="Goals" />}
          <DaysLoggedCard diary={diary} />
        </View>
        <View style={layoutStyles.column}>
          <AverageIntakeCard diary={diary} />
          {diary.topFoods.length > 0 && <TopFoodsCard diary={diary} />}
        </View>
      </Columns>
    </>
  );
}
