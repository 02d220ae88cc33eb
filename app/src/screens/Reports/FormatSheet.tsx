import { LANGUAGE_NAMES, LANGUAGES } from '@mesura/domain/language';
import { CSV_SEPARATORS, PAPER_SIZES } from '@mesura/domain/reports';
import { Button, ChoiceField, Sheet } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { ReportFormProps } from './useReportForm';

export function FormatSheet({ form: { control }, onClose }: ReportFormProps & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reports.format')} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
      <ChoiceField
        control={control}
        name="language"
        label={t('reports.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <ChoiceField
        control={control}
        name="paper"
        label={t('reports.paper')}
        options={PAPER_SIZES.map((value) => ({ value, label: t(`reports.papers.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="separator"
        label={t('reports.separator')}
        hint={t('reports.separatorHint')}
        options={CSV_SEPARATORS.map((value) => ({ value, label: t(`reports.separators.${value}`) }))}
      />
    </Sheet>
  );
}
