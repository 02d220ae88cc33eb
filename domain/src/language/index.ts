export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Each name is in its own language, so that a user who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: LocalizedText = { en: 'English', es: 'Español' };

/** Maps a BCP 47 tag or an Accept-Language header to a supported language. */
export function resolveLanguage(locale: string | undefined): Language {
  return /^es\b/i.test(locale ?? '') ? 'es' : 'en';
}
