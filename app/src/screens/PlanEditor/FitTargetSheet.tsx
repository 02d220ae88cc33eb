import { type DailyTarget, hasFoods } from '@mesura/domain/plans';
import { useState } from 'react';
import { Checkbox } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { TargetSheet } from '../PlanTarget';
import { useEditor } from './editorContext';

export function FitTargetSheet({ onFit, onClose }: { onFit(target: DailyTarget): void; onClose(): void }) {
  const { t } = useTranslation();
  const canFit = hasFoods(useEditor().content);
  const [shouldFit, setShouldFit] = useState(canFit);
  return (
    <TargetSheet startsToday onSaved={shouldFit ? onFit : undefined} onClose={onClose}>
      {canFit && <Checkbox label={t('planEditor.fitAfterSave')} isChecked={shouldFit} onChange={setShouldFit} />}
    </TargetSheet>
  );
}
