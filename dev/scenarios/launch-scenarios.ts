import { msg } from '@lingui/core/macro';

import { MAIN_DATABASE_NAME, runWithDatabase } from '../../src/storage/database-files';
import { createDeviceVoice } from '../../test/fakes/sample-voices';
import { createMixedScoreRounds } from './sample-progress';
import type { Scenario, Scenarios } from './scenario';
import { SplashPreview } from './splash-preview';

const RENDER_ERROR = 'Injected render error';
const NO_ENGLISH_VOICES = [createDeviceVoice('Anna', 'de-DE')];

const STORAGE_UNREADABLE: Scenario = {
  route: '/',
  createRounds: createMixedScoreRounds,
  setUp: async ({ storage, database }) => {
    await storage.takeDailySnapshot();
    database.setFault('unreadable');
  },
};

export const LAUNCH_SCENARIOS: Scenarios = {
  'launch-splash': { route: '/', Preview: SplashPreview },
  'launch-finding-voices': {
    route: '/',
    voices: NO_ENGLISH_VOICES,
    setUp: ({ device }) => (device.speechEngine.listFault = 'noCallback'),
  },
  'launch-no-english-voice': { route: '/', voices: NO_ENGLISH_VOICES },
  'launch-engine-failed': {
    route: '/',
    setUp: ({ device }) => (device.speechEngine.listFault = 'error'),
  },
  'launch-storage-unreadable': STORAGE_UNREADABLE,
  'launch-start-fresh': { ...STORAGE_UNREADABLE, taps: [msg`Start fresh`] },
  'launch-newer-version': {
    route: '/',
    setUp: ({ database }) =>
      runWithDatabase(database.provider, MAIN_DATABASE_NAME, (connection) =>
        connection.execute('PRAGMA user_version = 999'),
      ),
  },
  'launch-unexpected-error': {
    route: '/settings',
    services: {
      Switch: () => {
        throw new Error(RENDER_ERROR);
      },
    },
    expectedError: RENDER_ERROR,
  },
};
