// Fails when a catalog is out of date with the source, incomplete, or changes a placeholder.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { formatter } from '@lingui/format-po';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import type { CompiledMessage } from '@lingui/message-utils/compileMessage';
import { isEqual } from 'es-toolkit';

import { LOCALES } from '../src/i18n/supported-locales';

function readCatalogText(locale: string): string {
  return readFileSync(`src/i18n/locales/${locale}.po`, 'utf8');
}

type Token = Exclude<CompiledMessage[number], string>;

/** Returns the placeholder tokens of message, including those inside a plural. */
function listTokens(message: CompiledMessage | string): Token[] {
  if (typeof message === 'string') return [];
  return message
    .filter((token) => typeof token !== 'string')
    .flatMap((token) => [token, ...Object.values(getPluralForms(token)).flatMap(listTokens)]);
}

function getPluralForms([, type, options]: Token): Record<string, CompiledMessage> {
  if (type !== 'plural') return {};
  const forms = Object.entries(options as object).filter(([name]) => name !== 'offset');
  return Object.fromEntries(forms);
}

function findProblem(locale: string, source: string, translation: string): string | null {
  if (translation === '') return 'missing translation';
  const tokens = listTokens(compileMessageOrThrow(translation));
  const listNames = (list: Token[]): Set<string> => new Set(list.map(([name]) => name));
  if (!isEqual(listNames(tokens), listNames(listTokens(compileMessageOrThrow(source))))) {
    return 'changed placeholder';
  }

  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const hasIncompletePlural = tokens.some(
    (token) =>
      token[1] === 'plural' && pluralCategories.some((name) => !(name in getPluralForms(token))),
  );
  return hasIncompletePlural ? `plural lacks one of ${pluralCategories.join(', ')}` : null;
}

async function listCatalogProblems(locale: string): Promise<string[]> {
  const context = { locale, sourceLocale: 'en', filename: `${locale}.po` };
  const messages = await formatter().parse(readCatalogText(locale), context);
  return Object.entries(messages).flatMap(([id, { message = id, translation }]) => {
    const problem = findProblem(locale, message, translation);
    return problem ? [`${problem}: locale=${locale}, message="${message}"`] : [];
  });
}

async function checkTranslations(): Promise<void> {
  const textsBefore = LOCALES.map(readCatalogText);
  execFileSync('npm', ['run', 'i18n:extract'], { stdio: 'pipe' });
  const problems = LOCALES.filter(
    (locale, index) => readCatalogText(locale) !== textsBefore[index],
  ).map((locale) => `catalog was out of date and has been extracted: locale=${locale}`);
  for (const locale of LOCALES) problems.push(...(await listCatalogProblems(locale)));

  console.log(problems.join('\n') || `All ${LOCALES.length} catalogs are complete.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void checkTranslations();
