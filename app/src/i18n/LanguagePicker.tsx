import type { Language } from '@mesura/domain/language';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../components';
import { useLanguage } from './useLanguage';

// Each name is in its own language, so that a user who cannot read the current one finds theirs.
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function LanguagePicker(props: { onChange(language: Language): void; disabled?: boolean }) {
  const { t } = useTranslation();
  return <ChipGroup label={t('settings.language')} options={OPTIONS} value={useLanguage()} {...props} />;
}
