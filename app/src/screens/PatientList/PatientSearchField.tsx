import { useEffect, useState } from 'react';
import { SearchField } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';

/**
 * Shows a keystroke at once, and calls `onChange` a frame later. A deferred value does not suit FlashList, which
 * mutates its layout state while it renders.
 */
export function PatientSearchField({ onChange }: { onChange(text: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const frameId = requestAnimationFrame(() => onChange(text));
    return () => cancelAnimationFrame(frameId);
  }, [text, onChange]);

  return <SearchField label={t('patients.search')} value={text} onChange={setText} />;
}
