import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { findTargetOnDate, type PlanTarget } from '@mesura/domain/diary';
import { formatNutrient } from '@mesura/domain/nutrients';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, QueryView } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { TargetSheet } from '../PlanTarget';
import { ScheduledTargetRow } from './ScheduledTargetRow';

interface TargetCardProps {
  targetsQuery: UseQueryResult<PlanTarget[]>;
  today: CalendarDate;
}

export function TargetCard({ targetsQuery, today }: TargetCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const [isEditing, setIsEditing] = useState(false);

  function renderTargets(targets: PlanTarget[]) {
    const currentTarget = findTargetOnDate(targets, today);
    const scheduledTargets = targets.filter(({ startDate }) => startDate > today);
    return (
      <>
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AppText variant="caption" color="muted">
              {t('targets.title')}
            </AppText>
            <AppText variant="heading">
              {currentTarget ? formatNutrient('kcal', currentTarget.dailyKcal, language) : t('diary.noTarget')}
            </AppText>
            {currentTarget && (
              <AppText variant="caption" color="muted">
                {t('diaryReview.targetSince', { date: formatDate(currentTarget.startDate, language) })}
              </AppText>
            )}
          </View>
          <Button
            variant={currentTarget ? 'secondary' : 'primary'}
            label={t('targets.set')}
            {...guardWrite(() => setIsEditing(true))}
          />
        </View>
        {scheduledTargets.map((target) => (
          <ScheduledTargetRow key={target.id} target={target} />
        ))}
      </>
    );
  }

  return (
    <Card>
      <QueryView query={targetsQuery}>{renderTargets}</QueryView>
      {isEditing && <TargetSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
