import { type DiaryDay, type DiaryEntry, type Meal, summarizeMeal } from '@mesura/domain/diary';
import { View } from 'react-native';
import { AppText, Button, Pill, useOverlay } from '../../components';
import { MealCard } from '../../components/food/MealCard';
import { ServingRow } from '../../components/food/ServingRow';
import type { DeviceEntry } from '../../diary/applyQueuedChanges';
import { useDiaryActions } from '../../hooks/useDiary';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AteAsPlannedButton } from '../Plan';
import { styles } from './styles';

interface DiaryMealProps {
  meal: Meal;
  day: DiaryDay<DeviceEntry>;
  previousDay: DiaryDay;
  onAdd(): void;
  onOpenEntry(entry: DiaryEntry): void;
}

function SyncBadge({ isRefused }: { isRefused: boolean }) {
  const { t } = useTranslation();
  return isRefused ? (
    <Pill tone="danger" label={t('diary.refused')} />
  ) : (
    <Pill tone="warning" label={t('diary.pending')} />
  );
}

export function DiaryMeal({ meal, day, previousDay, onAdd, onOpenEntry }: DiaryMealProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { addEntries, deleteEntries } = useDiaryActions();
  const { entries, kcal } = summarizeMeal(day, meal);
  const { entries: previousEntries } = summarizeMeal(previousDay, meal);

  async function repeatPreviousMeal() {
    const copies = await addEntries(previousEntries.map((entry) => ({ ...entry, date: day.date })));
    showToast({
      message: t('diary.repeated'),
      action: { label: t('common.undo'), onPress: () => deleteEntries(copies) },
    });
  }

  const shortcuts = entries.length === 0 && (
    <View style={styles.mealShortcuts}>
      <AteAsPlannedButton date={day.date} meal={meal} />
      {previousEntries.length > 0 && (
        <Button variant="text" icon="content-copy" label={t('diary.repeatYesterday')} onPress={repeatPreviousMeal} />
      )}
    </View>
  );
  return (
    <MealCard meal={meal} kcal={kcal} onAdd={onAdd} footer={shortcuts}>
      {entries.map((entry) => (
        <ServingRow
          key={entry.id}
          name={entry.foodName}
          size={entry}
          kcal={entry.kcal}
          badge={entry.syncState === 'local' && <SyncBadge isRefused={entry.refusalReason !== undefined} />}
          onPress={() => onOpenEntry(entry)}
        >
          {entry.refusalReason !== undefined && (
            <AppText variant="caption" color="danger">
              {entry.refusalReason}
            </AppText>
          )}
        </ServingRow>
      ))}
    </MealCard>
  );
}
