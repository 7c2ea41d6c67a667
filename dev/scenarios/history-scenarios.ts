import { msg } from '@lingui/core/macro';

import { createSampleHistory } from '../../test/fakes/sample-history';
import { createMixedScoreRounds, createRounds, SHIP_SHEEP, TODAY } from './sample-progress';
import type { Scenario, Scenarios } from './scenario';

const route = '/history';
const BY_DAY: Scenario = { route, createRounds: () => createSampleHistory(40, 3, TODAY) };
const BY_BORDER: Scenario = { route, taps: [msg`By border`] };

/** Returns correct counts that rise from 4 to 9, with a repeating deviation. */
function createRisingCounts(roundCount: number): number[] {
  return Array.from({ length: roundCount }, (_, index) =>
    Math.round(4 + (5 * index) / roundCount + Math.sin(index * 1.3)),
  );
}

export const HISTORY_SCENARIOS: Scenarios = {
  'history-empty': { route },
  'history-by-day': BY_DAY,
  'history-backup-note': { ...BY_DAY, settings: { isBackupNoteDismissed: false } },
  'history-one-day': { ...BY_DAY, route: `/day/${TODAY}` },
  'history-border-one-round': {
    ...BY_BORDER,
    createRounds: () => createRounds({ [SHIP_SHEEP]: [6] }),
  },
  'history-border-few-rounds': { ...BY_BORDER, createRounds: createMixedScoreRounds },
  'history-border-many-rounds': {
    ...BY_BORDER,
    createRounds: () => createRounds({ [SHIP_SHEEP]: createRisingCounts(220) }),
    taps: [msg`By border`, msg`Show older rounds`],
  },
};
