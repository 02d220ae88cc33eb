import { calculateRemainingKcal, type EntrySlot, findTargetOnDate, suggestNextMeal } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import { formatNutrient } from '@mesura/domain/nutrients';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, ProgressRing } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useNow, useToday } from '../../hooks/useClock';
import { useDiaryDay } from '../../hooks/useDiary';
import { usePatientId } from '../../hooks/usePatientId';
import { useTargets } from '../../hooks/useTargets';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { LogFoodSheet } from '../Diary';
import { styles } from './styles';

export function TodayCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = useToday();
  const { day, weekQuery } = useDiaryDay(date);
  const target = findTargetOnDate(useTargets(usePatientId()).data ?? [], date);
  const meal = suggestNextMeal(day.foodEntries, useNow().getHours());
  const [openSlot, setOpenSlot] = useState<EntrySlot | null>(null);
  const { kcal } = day.totals;
  const remainingKcal = target ? calculateRemainingKcal(target, kcal) : 0;

  function describeIntake() {
    if (!weekQuery.data) {
      return t(weekQuery.isError ? 'diary.weekUnavailable' : 'common.loading');
    }
    if (target) {
      return t('diary.kcalOfTarget', {
        kcal: formatNumber(kcal, language),
        target: formatNumber(target.dailyKcal, language),
      });
    }
    return day.foodEntries.length > 0 ? formatNutrient('kcal', kcal, language) : t('diary.nothingLogged');
  }

  return (
    <Card style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="heading">
          {t('common.today')}
        </AppText>
        <AppText color="secondary">{describeIntake()}</AppText>
        <Button
          variant="text"
          label={t(`diary.logMeal.${meal}`)}
          onPress={() => setOpenSlot({ date, meal })}
          style={styles.logButton}
        />
      </View>
      {target && weekQuery.data && (
        <ProgressRing
          progress={kcal / target.dailyKcal}
          value={formatNumber(Math.abs(remainingKcal), language)}
          caption={t(remainingKcal < 0 ? 'diary.over' : 'diary.left')}
        />
      )}
      {openSlot && <LogFoodSheet slot={openSlot} onClose={() => setOpenSlot(null)} />}
    </Card>
  );
}
