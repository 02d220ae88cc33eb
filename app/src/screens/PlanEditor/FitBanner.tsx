import { NUTRIENT_NAMES } from '@mesura/domain/nutrients';
import { Banner, Button } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import type { AppliedFit } from './useFit';

export function FitBanner({ fit: { changeCount, missedNutrients, previousContent } }: { fit: AppliedFit }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { store } = useEditor();
  const names = missedNutrients.map((nutrient) => NUTRIENT_NAMES[nutrient][language].toLowerCase()).join(', ');
  const outcome = names ? t('planEditor.fitMissed', { names }) : t('planEditor.fitMet');
  return (
    <Banner
      tone={names ? 'warning' : 'accent'}
      message={`${t('planEditor.portionsChanged', { count: changeCount })} ${outcome}`}
      action={
        changeCount > 0 && (
          <Button variant="text" label={t('common.undo')} {...guardWrite(() => store.setContent(previousContent))} />
        )
      }
    />
  );
}
