import { setupI18n } from '@lingui/core';
import type { I18n } from '@lingui/core';

import { loadLocaleData } from './locale-data';
import { getLanguage } from './supported-locales';
import type { Locale } from './supported-locales';

export function createI18n(locale: Locale): I18n {
  const messages = { [locale]: loadLocaleData(locale) };
  // The plural rules are registered by language: "pt" and "zh", not "pt-BR" and "zh-Hans". An
  // inexact match would need Intl.Locale, which Hermes lacks.
  return setupI18n({ locale, locales: [getLanguage(locale)], messages });
}
