export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Maps a BCP 47 tag or an Accept-Language header to a supported language. */
export function resolveLanguage(locale: string | undefined): Language {
  return /^es\b/i.test(locale ?? '') ? 'es' : 'en';
}
