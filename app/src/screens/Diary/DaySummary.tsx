import { calculateRemainingKcal, type DiaryDay, findTargetOnDate } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Banner, Button, Card, Pill, Sheet, Spinner } from '../../components';
import { IntakeCard } from '../../components/food/IntakeCard';
import { NutrientGrid } from '../../components/food/NutrientGrid';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { usePatientId } from '../../hooks/usePatientId';
import { useTargets } from '../../hooks/useTargets';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface DaySummaryProps {
  day: DiaryDay;
  weekQuery: UseQueryResult;
  pendingCount: number;
}

export function DaySummary({ day, weekQuery, pendingCount }: DaySummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWide();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const { data: targets } = useTargets(usePatientId());
  const target = findTargetOnDate(targets ?? [], day.date);

  function describeBalance() {
    if (!target) {
      return targets ? t('diary.noTarget') : '';
    }
    const remainingKcal = calculateRemainingKcal(target, day.totals.kcal);
    return t(remainingKcal < 0 ? 'diary.kcalOver' : 'diary.kcalLeft', {
      kcal: formatNumber(Math.abs(remainingKcal), language),
    });
  }

  if (weekQuery.isPending) {
    return (
      <Card style={styles.loadingCard}>
        <Spinner />
      </Card>
    );
  }
  return (
    <>
      {weekQuery.data === undefined && (
        <Banner
          message={t('diary.weekUnavailable')}
          action={<Button variant="text" label={t('common.retry')} onPress={() => weekQuery.refetch()} />}
        />
      )}
      <IntakeCard totals={day.totals} target={target}>
        <View style={[layoutStyles.spacedRow, styles.summaryFooter]}>
          <View style={[layoutStyles.wrappingRow, styles.balance]}>
            <AppText variant="small" color="secondary">
              {describeBalance()}
            </AppText>
            {pendingCount > 0 && (
              <Pill
                tone="warning"
                icon="cloud-upload-outline"
                label={t('diary.pendingCount', { count: pendingCount })}
              />
            )}
          </View>
          {!isWide && <Button variant="text" label={t('diary.nutrients')} onPress={() => setIsDetailOpen(true)} />}
        </View>
      </IntakeCard>
      {isWide && day.foodEntries.length > 0 && (
        <Card title={t('diary.nutrients')}>
          <NutrientGrid nutrients={day.totals} />
        </Card>
      )}
      {isDetailOpen && (
        <Sheet title={t('diary.nutrients')} onClose={() => setIsDetailOpen(false)}>
          <NutrientGrid nutrients={day.totals} />
        </Sheet>
      )}
    </>
  );
}
