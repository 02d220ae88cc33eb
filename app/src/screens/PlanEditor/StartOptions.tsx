import { describePlanVersion, type PlanContent, type PlanItem } from '@mesura/domain/plans';
import { WEEKDAYS } from '@mesura/domain/practices';
import { v4 as generateUuid } from 'uuid';
import { Card, Columns, DividedList, ListRow, ScrollContent } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useCurrentPlan } from '../../hooks/usePlans';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { DiaryDaysCard } from './DiaryDaysCard';
import { TemplatesCard } from './TemplatesCard';

export function StartOptions({ onStart }: { onStart(content: PlanContent): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { data: plan } = useCurrentPlan(usePatientId());

  function startWithItems(items: PlanItem[]) {
    const name = t('planEditor.defaultMenuName', { number: 1 });
    onStart({ notes: '', menus: [{ id: generateUuid(), name, weekdays: [...WEEKDAYS], items, mealNotes: {} }] });
  }

  return (
    <ScrollContent>
      <Columns minWidth={320}>
        <>
          <Card title={t('planEditor.start.title')}>
            <DividedList>
              <ListRow
                icon="file-outline"
                title={t('planEditor.start.blank')}
                subtitle={t('planEditor.start.blankHint')}
                {...guardWrite(() => startWithItems([]))}
              />
              {plan && (
                <ListRow
                  icon="silverware-fork-knife"
                  title={t('plans.inForce')}
                  subtitle={describePlanVersion(plan, language)}
                  {...guardWrite(() => onStart(plan.content))}
                />
              )}
            </DividedList>
          </Card>
          <TemplatesCard onSelect={onStart} />
        </>
        <DiaryDaysCard onSelect={startWithItems} />
      </Columns>
    </ScrollContent>
  );
}
