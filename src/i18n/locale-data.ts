// Hermes has no Intl.PluralRules. The polyfill is forced everywhere, so that tests and the browser
// preview run the same plural rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';

import type { Messages } from '@lingui/core';

import type { Locale } from './supported-locales';

// require defers evaluation.
// prettier-ignore
const MODULE_LOADERS: Record<Locale, () => [catalog: unknown, pluralRules: unknown]> = {
  en: () => [require('./locales/en'), require('@formatjs/intl-pluralrules/locale-data/en.js')],
  es: () => [require('./locales/es'), require('@formatjs/intl-pluralrules/locale-data/es.js')],
  'pt-BR': () => [require('./locales/pt-BR'), require('@formatjs/intl-pluralrules/locale-data/pt.js')],
  fr: () => [require('./locales/fr'), require('@formatjs/intl-pluralrules/locale-data/fr.js')],
  de: () => [require('./locales/de'), require('@formatjs/intl-pluralrules/locale-data/de.js')],
  it: () => [require('./locales/it'), require('@formatjs/intl-pluralrules/locale-data/it.js')],
  ru: () => [require('./locales/ru'), require('@formatjs/intl-pluralrules/locale-data/ru.js')],
  uk: () => [require('./locales/uk'), require('@formatjs/intl-pluralrules/locale-data/uk.js')],
  pl: () => [require('./locales/pl'), require('@formatjs/intl-pluralrules/locale-data/pl.js')],
  tr: () => [require('./locales/tr'), require('@formatjs/intl-pluralrules/locale-data/tr.js')],
  ar: () => [require('./locales/ar'), require('@formatjs/intl-pluralrules/locale-data/ar.js')],
  fa: () => [require('./locales/fa'), require('@formatjs/intl-pluralrules/locale-data/fa.js')],
  hi: () => [require('./locales/hi'), require('@formatjs/intl-pluralrules/locale-data/hi.js')],
  bn: () => [require('./locales/bn'), require('@formatjs/intl-pluralrules/locale-data/bn.js')],
  'zh-Hans': () => [require('./locales/zh-Hans'), require('@formatjs/intl-pluralrules/locale-data/zh.js')],
  ja: () => [require('./locales/ja'), require('@formatjs/intl-pluralrules/locale-data/ja.js')],
  ko: () => [require('./locales/ko'), require('@formatjs/intl-pluralrules/locale-data/ko.js')],
  vi: () => [require('./locales/vi'), require('@formatjs/intl-pluralrules/locale-data/vi.js')],
  th: () => [require('./locales/th'), require('@formatjs/intl-pluralrules/locale-data/th.js')],
  id: () => [require('./locales/id'), require('@formatjs/intl-pluralrules/locale-data/id.js')],
};

/** Evaluates the catalog of locale, and registers the plural rules of its language. */
export function loadLocaleData(locale: Locale): Messages {
  const [catalog] = MODULE_LOADERS[locale]();
  return (catalog as { messages: Messages }).messages;
}
