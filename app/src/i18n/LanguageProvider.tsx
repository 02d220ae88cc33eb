import { type Language, resolveLanguage } from '@mesura/domain/language';
import type { TFunction } from 'i18next';
import { createContext, type PropsWithChildren, useCallback, useMemo } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { storageKeys } from '../constants/storageKeys';
import { useServices } from '../platform/useServices';
import { useRequiredContext } from '../utils/useRequiredContext';
import { i18n } from '.';

const LanguageContext = createContext<{ t: TFunction; language: Language } | null>(null);

/** Subscribes to i18next once for the whole app, because its own hook copies the i18next instance at each mount. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { t } = useI18next();
  const language = resolveLanguage(i18n.language);
  const value = useMemo(() => ({ t, language }), [t, language]);
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

export function useTranslation(): { t: TFunction } {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageProvider').language;
}

/** Returns a function that switches the interface language and remembers it on this device. */
export function useSetLanguage(): (language: Language) => Promise<void> {
  const { deviceStorage } = useServices();
  return useCallback(
    async (language) => {
      await i18n.changeLanguage(language);
      await deviceStorage.setItem(storageKeys.language, language);
    },
    [deviceStorage],
  );
}
