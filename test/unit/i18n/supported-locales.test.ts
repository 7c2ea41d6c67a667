import linguiConfig from '../../../lingui.config';
import { LOCALES, resolveLocale } from '../../../src/i18n/supported-locales';

it.each([
  [['pt-PT'], 'pt-BR'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['es-419'], 'es'],
  [['in_ID'], 'id'],
  [['nl-NL', 'de-DE'], 'de'],
  [['nl-NL'], 'en'],
  [[], 'en'],
])('resolves the phone languages %j to %s', (languageTags, expectedLocale) => {
  expect(resolveLocale('system', languageTags)).toBe(expectedLocale);
});

it('prefers the chosen locale to the phone language', () => {
  expect(resolveLocale('ja', ['de-DE'])).toBe('ja');
});

it('offers exactly the locales that have a catalog', () => {
  expect(LOCALES).toEqual(linguiConfig.locales);
});
