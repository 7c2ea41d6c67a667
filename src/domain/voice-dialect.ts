import type { Accent } from './voice';

const SCOTTISH_LANGUAGE = 'en-scotland';
const REGIONAL_LANGUAGE = 'en-regional';
export const UNSPECIFIED_LANGUAGE = 'en';

const ACCENT_BY_LANGUAGE = new Map<string, Accent>([
  ['en-US', 'US'],
  ['en-GB', 'UK'],
  ['en-AU', 'AU'],
  ['en-IE', 'IE'],
  ['en-IN', 'IN'],
  ['en-ZA', 'ZA'],
]);

/** ISO 3166 alpha-3 codes, which Android engines report, and the common mistake "UK". */
const REGION_BY_ALIAS = new Map([
  ['AUS', 'AU'],
  ['CAN', 'CA'],
  ['GBR', 'GB'],
  ['HKG', 'HK'],
  ['IND', 'IN'],
  ['IRL', 'IE'],
  ['KEN', 'KE'],
  ['NGA', 'NG'],
  ['NZL', 'NZ'],
  ['PHL', 'PH'],
  ['SGP', 'SG'],
  ['TZA', 'TZ'],
  ['UK', 'GB'],
  ['USA', 'US'],
  ['ZAF', 'ZA'],
]);

const ENGLISH_TAG_PATTERN = /^eng?(-|$)/;
const REGION_PATTERN = /(?:^|-)eng?(?:-latn)?-([a-z]{2,3}|\d{3})(?:-|$)/;
const SCOTTISH_PATTERN = /-(scotland|scottish|gbsct)(-|$)/;
/** A Unicode subdivision ("u-sd-gbwls") or an eSpeak dialect ("x-gbclan", "nyc"). */
const REGIONAL_PATTERN = /-(u-sd|x-(gb|us)[a-z]{3,4}|nyc|uk-north|uk-wmids)(-|$)/;

function normalizeSeparators(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[^a-z\d]+/g, '-');
}

function findRegion(tag: string): string | undefined {
  const code = REGION_PATTERN.exec(tag)?.[1]?.toUpperCase();
  if (code === undefined) return undefined;
  return REGION_BY_ALIAS.get(code) ?? (/^[A-Z]{3}$/.test(code) ? undefined : code);
}

/**
 * Returns the normalized tag of an English voice, and null for another language. Android drops the
 * locale variant from language, so the dialect is also read from identifier.
 */
export function normalizeEnglishLanguage(language: string, identifier: string): string | null {
  const languageTag = normalizeSeparators(language);
  if (!ENGLISH_TAG_PATTERN.test(languageTag)) return null;

  const identifierTag = normalizeSeparators(identifier);
  const tags = [languageTag, identifierTag];
  if (tags.some((tag) => SCOTTISH_PATTERN.test(tag))) return SCOTTISH_LANGUAGE;
  if (tags.some((tag) => REGIONAL_PATTERN.test(tag))) return REGIONAL_LANGUAGE;

  const region = findRegion(languageTag) ?? findRegion(identifierTag);
  return region === undefined ? UNSPECIFIED_LANGUAGE : `en-${region}`;
}

export function getAccent(normalizedLanguage: string): Accent {
  return ACCENT_BY_LANGUAGE.get(normalizedLanguage) ?? 'other';
}
