import { formatDate } from '@mesura/domain/dates';
import type { DiaryDay } from '@mesura/domain/diary';
import { formatNutrient } from '@mesura/domain/nutrients';
import { convertDiaryEntries, type PlanItem } from '@mesura/domain/plans';
import { AppText, Card, ListRow, PagedList, QueryView, useOverlay } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useRecentDiaryDays } from '../../hooks/useRecentDiaryDays';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function DiaryDaysCard({ onSelect }: { onSelect(items: PlanItem[]): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { showToast } = useOverlay();
  const query = useRecentDiaryDays(usePatientId());

  function selectDay({ foodEntries }: DiaryDay) {
    const items = convertDiaryEntries(foodEntries);
    onSelect(items);
    if (items.length < foodEntries.length) {
      showToast({ message: t('planEditor.start.entriesOmitted', { count: foodEntries.length - items.length }) });
    }
  }

  function renderDay(day: DiaryDay) {
    return (
      <ListRow
        key={day.date}
        icon="food-apple-outline"
        title={formatDate(day.date, language, 'weekdayDayMonth')}
        subtitle={`${t('planEditor.foodCount', { count: day.foodEntries.length })} · ${formatNutrient('kcal', day.totals.kcal, language)}`}
        {...guardWrite(() => selectDay(day))}
      />
    );
  }

  return (
    <Card title={t('planEditor.start.diary')}>
      <QueryView query={query}>
        {(days) =>
          days.length > 0 ? (
            <PagedList items={days} initialCount={7} renderItem={renderDay} />
          ) : (
            <AppText variant="small" color="muted">
              {t('planEditor.start.noDiary')}
            </AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
