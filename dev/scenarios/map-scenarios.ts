import { createSampleRound } from '../../test/fakes/sample-history';
import {
  createActiveRound,
  createHighScoreRounds,
  createMixedScoreRounds,
  SHIP_SHEEP,
} from './sample-progress';
import type { Scenarios } from './scenario';

export const MAP_SCENARIOS: Scenarios = {
  'map-first-launch': { route: '/', settings: { isOnboarded: false } },
  'map-few-answers': {
    route: '/',
    createRounds: () => [
      createSampleRound({ borderIds: ['dress-trap', 'strut-lot', SHIP_SHEEP], correctCount: 6 }),
    ],
  },
  'map-mixed-scores': { route: '/', createRounds: createMixedScoreRounds },
  'map-all-green': { route: '/', createRounds: createHighScoreRounds },
  'map-resume': {
    route: '/',
    createRounds: createMixedScoreRounds,
    activeRound: createActiveRound(4, { borderId: SHIP_SHEEP }),
  },
  'map-voices-off': { route: '/', isVoiceEnabled: () => false },
};
