import { LOCALES } from '../../src/i18n/supported-locales';
import { PHONE, SMALL_PHONE, TABLET } from './displays';
import type { Display } from './displays';

const CHART_PREFIX = 'chart-';
const MAIN_SCENARIOS = [
  'map-mixed-scores',
  'border-red',
  'train-idle',
  'quiz-wrong',
  'quiz-abx',
  'result-misses',
  'history-border-few-rounds',
  'settings-reminder-on',
];

interface Variant {
  readonly display: Display;
  readonly colorScheme: 'light' | 'dark';
  readonly language: string;
  readonly fontScale: number;
  /** Scrolls to the end of the content. A screen that does not scroll gets no such shot. */
  readonly isScrolled: boolean;
  /** Limits the image to one element. */
  readonly selector?: string;
}

export interface Shot extends Variant {
  /** The directory of the image, and the name of its contact sheets. */
  readonly setName: string;
  readonly scenarioName: string;
}

const DEFAULT_VARIANT: Variant = {
  display: PHONE,
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
  isScrolled: false,
};

export function planShots(scenarioNames: readonly string[]): Shot[] {
  const charts = scenarioNames.filter((name) => name.startsWith(CHART_PREFIX));
  const states = scenarioNames.filter((name) => !name.startsWith(CHART_PREFIX));
  const largeOnSmall = { display: SMALL_PHONE, fontScale: 2 };
  return [
    ...planSet('light', states, {}),
    ...planSet('dark', states, { colorScheme: 'dark' }),
    ...planSet('small', states, { display: SMALL_PHONE }),
    ...planSet('tablet', MAIN_SCENARIOS, { display: TABLET }),
    ...planSet('scrolled', MAIN_SCENARIOS, { isScrolled: true }),
    ...planSet('large-text', MAIN_SCENARIOS, { fontScale: 2 }),
    ...planSet('large-text-small', states, largeOnSmall),
    ...planSet('large-text-small-scrolled', MAIN_SCENARIOS, { ...largeOnSmall, isScrolled: true }),
    ...planSet('charts', charts, { selector: '[role=img]:has(svg path)' }),
    ...LOCALES.filter((language) => language !== 'en').flatMap((language) => [
      ...planSet(`language-${language}`, MAIN_SCENARIOS, { language }),
      ...planSet(`language-${language}-small`, MAIN_SCENARIOS, { language, display: SMALL_PHONE }),
    ]),
  ];
}

/** Returns the README's shots by file name. */
export function planReadmeShots(): Record<string, Shot> {
  const shot = { ...DEFAULT_VARIANT, setName: 'readme' };
  return {
    'map.png': { ...shot, scenarioName: 'map-mixed-scores' },
    'train.png': { ...shot, scenarioName: 'train-word-playing' },
    'quiz.png': { ...shot, scenarioName: 'quiz-ab', colorScheme: 'dark' },
    'result.png': { ...shot, scenarioName: 'result-misses' },
  };
}

export function getShotName({ setName, scenarioName }: Shot): string {
  return `${setName}/${scenarioName}`;
}

function planSet(setName: string, names: readonly string[], variant: Partial<Variant>): Shot[] {
  return names.map((scenarioName) => ({ ...DEFAULT_VARIANT, ...variant, setName, scenarioName }));
}
