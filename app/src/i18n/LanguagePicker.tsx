import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@mesura/domain/language';
import { ChipGroup } from '../components';
import { useLanguage, useTranslation } from './LanguageProvider';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker(props: { onChange(language: Language): void; disabled?: boolean }) {
  const { t } = useTranslation();
  return <ChipGroup label={t('settings.language')} options={OPTIONS} value={useLanguage()} {...props} />;
}
