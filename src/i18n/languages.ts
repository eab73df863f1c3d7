export const LANGUAGES = ['ko', 'en', 'ja', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  zh: '简体中文',
};

/** Returns the first supported entry of `languageCodes`, or Korean. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'ko';
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
