/** Each interface locale with its name in its own script. */
export const LOCALE_NAMES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
  uk: 'Українська',
  pl: 'Polski',
  tr: 'Türkçe',
  ar: 'العربية',
  fa: 'فارسی',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  'zh-Hans': '简体中文',
  ja: '日本語',
  ko: '한국어',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
} as const;

export type Locale = keyof typeof LOCALE_NAMES;

export const LOCALES = Object.keys(LOCALE_NAMES) as Locale[];

const RIGHT_TO_LEFT_LOCALES: readonly string[] = ['ar', 'fa'];
const LOCALES_OUTSIDE_INTER: readonly string[] = [
  'ar',
  'fa',
  'hi',
  'bn',
  'zh-Hans',
  'ja',
  'ko',
  'th',
];

/** Returns the language subtag. Android before version 15 reports Indonesian as "in". */
export function getLanguage(languageTag: string): string {
  const language = languageTag.replace(/[-_].*/, '').toLowerCase();
  return language === 'in' ? 'id' : language;
}

/** Returns the preference if it is a locale, or else the first phone language that the app has. */
export function resolveLocale(preference: string, deviceLanguageTags: readonly string[]): Locale {
  const matches = [preference, ...deviceLanguageTags].flatMap((tag) =>
    LOCALES.filter((locale) => getLanguage(locale) === getLanguage(tag)),
  );
  return matches[0] ?? 'en';
}

export function getDirection(locale: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LOCALES.includes(locale) ? 'rtl' : 'ltr';
}

/** Returns true when Inter has no glyphs for the locale's script. */
export function needsSystemFont(locale: string): boolean {
  return LOCALES_OUTSIDE_INTER.includes(locale);
}
