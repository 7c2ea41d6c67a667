import { msg } from '@lingui/core/macro';

import { SAMANTHA } from '../../test/fakes/sample-voices';
import { SHIP_SHEEP } from './sample-progress';
import { failSpeech, prolongSounds } from './scenario';
import type { Scenarios } from './scenario';

const route = `/train/${SHIP_SHEEP}`;

export const TRAIN_SCENARIOS: Scenarios = {
  'train-idle': { route },
  'train-word-playing': { route, settings: { speed: 0.9 }, setUp: prolongSounds, taps: ['seat'] },
  'train-play-all': {
    route,
    setUp: prolongSounds,
    taps: [msg`One side first`, msg`Repeat`, msg`Play all`],
  },
  'train-one-voice': { route, voices: [SAMANTHA] },
  'train-speech-error': { route, voices: [SAMANTHA], setUp: failSpeech, taps: ['ship'] },
  'train-long-words': { route: '/train/fire-power' },
  'train-no-eligible-voice': { route, isVoiceEnabled: () => false },
};
