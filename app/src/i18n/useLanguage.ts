import { type Language, resolveLanguage } from '@mesura/domain/language';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { storageKeys } from '../constants/storageKeys';
import { useServices } from '../platform/useServices';
import { i18n } from '.';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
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
