// Hermes has neither Intl.Locale nor Intl.PluralRules. They are forced everywhere, so that tests
// and the browser preview run the same plural rules as a phone.
import '@formatjs/intl-locale/polyfill-force';
import '@formatjs/intl-pluralrules/polyfill-force';

import type { Messages } from '@lingui/core';

import type { Locale } from './supported-locales';

// require defers evaluation. Constructing Intl.PluralRules gets slower with each loaded language.
// prettier-ignore
const MODULE_LOADERS: Record<Locale, () => [catalog: unknown, pluralRules: unknown]> = {
  en: () => [require('./locales/en'), require('@formatjs/intl-pluralrules/locale-data/en')],
  es: () => [require('./locales/es'), require('@formatjs/intl-pluralrules/locale-data/es')],
  'pt-BR': () => [require('./locales/pt-BR'), require('@formatjs/intl-pluralrules/locale-data/pt')],
  fr: () => [require('./locales/fr'), require('@formatjs/intl-pluralrules/locale-data/fr')],
  de: () => [require('./locales/de'), require('@formatjs/intl-pluralrules/locale-data/de')],
  it: () => [require('./locales/it'), require('@formatjs/intl-pluralrules/locale-data/it')],
  ru: () => [require('./locales/ru'), require('@formatjs/intl-pluralrules/locale-data/ru')],
  uk: () => [require('./locales/uk'), require('@formatjs/intl-pluralrules/locale-data/uk')],
  pl: () => [require('./locales/pl'), require('@formatjs/intl-pluralrules/locale-data/pl')],
  tr: () => [require('./locales/tr'), require('@formatjs/intl-pluralrules/locale-data/tr')],
  ar: () => [require('./locales/ar'), require('@formatjs/intl-pluralrules/locale-data/ar')],
  fa: () => [require('./locales/fa'), require('@formatjs/intl-pluralrules/locale-data/fa')],
  hi: () => [require('./locales/hi'), require('@formatjs/intl-pluralrules/locale-data/hi')],
  bn: () => [require('./locales/bn'), require('@formatjs/intl-pluralrules/locale-data/bn')],
  'zh-Hans': () => [require('./locales/zh-Hans'), require('@formatjs/intl-pluralrules/locale-data/zh')],
  ja: () => [require('./locales/ja'), require('@formatjs/intl-pluralrules/locale-data/ja')],
  ko: () => [require('./locales/ko'), require('@formatjs/intl-pluralrules/locale-data/ko')],
  vi: () => [require('./locales/vi'), require('@formatjs/intl-pluralrules/locale-data/vi')],
  th: () => [require('./locales/th'), require('@formatjs/intl-pluralrules/locale-data/th')],
  id: () => [require('./locales/id'), require('@formatjs/intl-pluralrules/locale-data/id')],
};

/** Evaluates the catalog of locale, and registers the plural rules of its language. */
export function loadLocaleData(locale: Locale): Messages {
  const [catalog] = MODULE_LOADERS[locale]();
  return (catalog as { messages: Messages }).messages;
}
