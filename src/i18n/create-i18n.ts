import './intl-polyfills';

import { setupI18n } from '@lingui/core';
import type { I18n, Messages } from '@lingui/core';

import { getLanguage } from './supported-locales';
import type { Locale } from './supported-locales';

// require defers evaluation, so only the active catalog is evaluated.
const CATALOG_LOADERS: Record<Locale, () => unknown> = {
  en: (): unknown => require('./locales/en'),
  es: (): unknown => require('./locales/es'),
  'pt-BR': (): unknown => require('./locales/pt-BR'),
  fr: (): unknown => require('./locales/fr'),
  de: (): unknown => require('./locales/de'),
  it: (): unknown => require('./locales/it'),
  ru: (): unknown => require('./locales/ru'),
  uk: (): unknown => require('./locales/uk'),
  pl: (): unknown => require('./locales/pl'),
  tr: (): unknown => require('./locales/tr'),
  ar: (): unknown => require('./locales/ar'),
  fa: (): unknown => require('./locales/fa'),
  hi: (): unknown => require('./locales/hi'),
  bn: (): unknown => require('./locales/bn'),
  'zh-Hans': (): unknown => require('./locales/zh-Hans'),
  ja: (): unknown => require('./locales/ja'),
  ko: (): unknown => require('./locales/ko'),
  vi: (): unknown => require('./locales/vi'),
  th: (): unknown => require('./locales/th'),
  id: (): unknown => require('./locales/id'),
};

export function createI18n(locale: Locale): I18n {
  const { messages } = CATALOG_LOADERS[locale]() as { messages: Messages };
  // The plural rules are registered by language: "pt" and "zh", not "pt-BR" and "zh-Hans".
  return setupI18n({ locale, locales: [getLanguage(locale)], messages: { [locale]: messages } });
}
