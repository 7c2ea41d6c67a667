import { catalog } from '../../src/content/catalog';
import { createRounds, SHIP_SHEEP } from './sample-progress';
import type { Scenario, Scenarios } from './scenario';

function createScoredBorder(borderId: string, correctCounts: readonly number[]): Scenario {
  return {
    route: `/border/${borderId}`,
    createRounds: () => createRounds({ [borderId]: correctCounts }),
  };
}

export const BORDER_SCENARIOS: Scenarios = {
  'border-no-score': { route: `/border/${SHIP_SHEEP}` },
  'border-red': createScoredBorder(SHIP_SHEEP, [4, 5, 4, 6]),
  'border-amber': createScoredBorder('strut-trap', [5, 7, 6, 8]),
  'border-abx-threshold': createScoredBorder('strut-nurse', [7]),
  'border-green-abx-unlocked': createScoredBorder('dress-trap', [8, 9, 8, 8]),
  'border-no-eligible-voice': {
    route: '/border/thought-north',
    isVoiceEnabled: (voice) => voice.accent === 'UK',
  },
  'border-no-minimal-pairs': createScoredBorder('foot-goose', [5, 7]),
  'border-diphthong': createScoredBorder('face-price', [6, 7]),
  'border-triphthong': { route: '/border/fire-power' },
};

/** Border Detail of each border, for its vowel chart. */
export const CHART_SCENARIOS: Scenarios = Object.fromEntries(
  catalog.borders.map(({ id }) => [`chart-${id}`, { route: `/border/${id}` }]),
);
