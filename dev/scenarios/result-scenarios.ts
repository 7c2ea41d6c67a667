import { msg } from '@lingui/core/macro';

import { createSampleRound } from '../../test/fakes/sample-history';
import { SAMANTHA } from '../../test/fakes/sample-voices';
import { createActiveRound, createRounds, SHIP_SHEEP } from './sample-progress';
import type { Scenario, Scenarios } from './scenario';

const ROUND_ID = 'latest';

/** Returns the result of a round that follows ship-sheep rounds with earlierCorrectCounts. */
function createResult(
  earlierCorrectCounts: readonly number[],
  options: Parameters<typeof createSampleRound>[0],
): Scenario {
  return {
    route: `/result/${ROUND_ID}`,
    createRounds: () => [
      ...createRounds({ [SHIP_SHEEP]: earlierCorrectCounts }),
      createSampleRound({ id: ROUND_ID, borderId: SHIP_SHEEP, ...options }),
    ],
  };
}

const WITH_MISSES = createResult([4, 5, 4, 6], { correctCount: 7 });

export const RESULT_SCENARIOS: Scenarios = {
  'result-misses': WITH_MISSES,
  'result-perfect': createResult([8, 8], { correctCount: 10 }),
  'result-first-score': createResult([], { correctCount: 6 }),
  'result-abx-unlocked': createResult([6, 7], { correctCount: 9 }),
  'result-several-borders': createResult([5, 6], {
    borderIds: [SHIP_SHEEP, 'dress-trap', 'foot-goose', 'strut-lot', 'fire-power'],
    correctCount: 8,
  }),
  'result-new-words': createResult([8, 8], { mode: 'newWords', correctCount: 8 }),
  'result-voice-tip': { ...createResult([5], { correctCount: 9 }), voices: [SAMANTHA] },
  'result-save-failed': {
    route: '/quiz',
    activeRound: createActiveRound(9, { borderId: SHIP_SHEEP }),
    settings: { isAutoCompareEnabled: true },
    setUp: ({ database }) => database.setFault('diskFull'),
    taps: ['grin', msg`Continue`],
  },
  'result-from-history': { ...WITH_MISSES, route: `/round/${ROUND_ID}` },
};
