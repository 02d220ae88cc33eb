import { type Language, type LocalizedText, resolveLanguage } from '@mesura/domain/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLocale } from '../utils/device';
import { messages } from './messages';

interface MessageTree {
  [key: string]: LocalizedText | MessageTree;
}

type Translation<Tree> = { [Key in keyof Tree]: Tree[Key] extends LocalizedText ? string : Translation<Tree[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation<typeof messages> };
  }
}

function selectLanguage(tree: MessageTree, language: Language): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      typeof node[language] === 'string' ? node[language] : selectLanguage(node as MessageTree, language),
    ]),
  );
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: resolveLanguage(getDeviceLocale()),
  resources: {
    en: { translation: selectLanguage(messages, 'en') },
    es: { translation: selectLanguage(messages, 'es') },
  },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
