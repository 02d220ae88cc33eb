import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@mesura/domain/language';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../components';
import { useLanguage } from './useLanguage';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker(props: { onChange(language: Language): void; disabled?: boolean }) {
  const { t } = useTranslation();
  return <ChipGroup label={t('settings.language')} options={OPTIONS} value={useLanguage()} {...props} />;
}
