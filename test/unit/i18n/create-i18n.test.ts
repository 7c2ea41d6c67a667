import { LOCALES } from '../../../src/i18n/supported-locales';

const NODE_INTL = Intl;
const COUNTS = [0, 1, 2, 3, 5, 11, 21, 100];
const CATEGORY_MESSAGE = {
  id: 'category',
  message: '{count, plural, zero {zero} one {one} two {two} few {few} many {many} other {other}}',
};

let createI18n;
beforeAll(() => {
  // The parts of Intl that Hermes has.
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = NODE_INTL;
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  ({ createI18n } = jest.requireActual('../../../src/i18n/create-i18n'));
});

afterAll(() => {
  globalThis.Intl = NODE_INTL;
});

it.each(LOCALES)('selects the plural categories of %s under a reduced Intl', (locale) => {
  const i18n = createI18n(locale);
  const rules = new NODE_INTL.PluralRules(locale);
  expect(COUNTS.map((count) => i18n._({ ...CATEGORY_MESSAGE, values: { count } }))).toEqual(
    COUNTS.map((count) => rules.select(count)),
  );
});

it('formats numbers with the digits of the locale', () => {
  expect(createI18n('fa').number(10)).toBe('۱۰');
});

it('evaluates only the active catalog', () => {
  const loadGermanCatalog = jest.fn(() => ({ messages: {} }));
  jest.isolateModules(() => {
    jest.doMock('../../../src/i18n/locales/de', loadGermanCatalog);
    jest.requireActual('../../../src/i18n/create-i18n').createI18n('fr');
  });
  expect(loadGermanCatalog).not.toHaveBeenCalled();
});
