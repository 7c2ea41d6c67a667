import { msg } from '@lingui/core/macro';

import { catalog } from '../../src/content/catalog';
import { createActiveRound, SHIP_SHEEP, TODAY } from './sample-progress';
import { failSpeech, LONG_DURATION_MS, prolongSounds } from './scenario';
import type { Scenario, ScenarioContext, Scenarios } from './scenario';

const route = '/quiz';
// A message id includes its placeholder names, so this name must equal the one in the app.
const letter = 'B';

// The seventh trial plays "sit".
const AB: Scenario = { route, activeRound: createActiveRound(6, { borderId: SHIP_SHEEP }) };
const ABX: Scenario = {
  route,
  activeRound: createActiveRound(6, { borderId: SHIP_SHEEP, mode: 'ABX' }),
};
const LONG_WORDS: Scenario = {
  route,
  activeRound: createActiveRound(0, {
    borderId: 'strut-trap',
    mode: 'newWords',
    firstPairIndex: catalog
      .getPairs('strut-trap')
      .filter((pair) => !pair.isCore)
      .findIndex((pair) => pair.words.A.text === 'destruction'),
  }),
};

/** Ends the first sound as a call or unplugged headphones do. */
function interruptFirstSound({ device: { speechEngine } }: ScenarioContext): void {
  const speak = speechEngine.speak.bind(speechEngine);
  speechEngine.speak = () => {
    speechEngine.speak = speak;
    return Promise.resolve('interrupted');
  };
}

export const QUIZ_SCENARIOS: Scenarios = {
  'quiz-ab': { ...AB, setUp: prolongSounds },
  'quiz-correct': { ...AB, taps: ['sit'] },
  'quiz-wrong': { ...AB, taps: ['seat'] },
  'quiz-comparing': { ...AB, setUp: prolongSounds, taps: ['seat', msg`Compare the two`] },
  'quiz-after-mistake': { route, activeRound: createActiveRound(3, { borderId: SHIP_SHEEP }) },
  'quiz-screen-reader': {
    ...AB,
    setUp: ({ device: { accessibilitySettings } }) => {
      accessibilitySettings.updateState({ isScreenReaderEnabled: true });
      // The screenshot capture would suspend the 1000 ms timer of the fake's announcement.
      Object.assign(accessibilitySettings, { announce: () => Promise.resolve() });
    },
    taps: ['seat'],
  },
  'quiz-sound': { route, activeRound: createActiveRound(6, { borderId: 'foot-goose' }) },
  'quiz-long-words': { ...LONG_WORDS, taps: ['distraction'] },
  'quiz-abx-listening': { ...ABX, setUp: prolongSounds },
  'quiz-abx': ABX,
  'quiz-abx-wrong': { ...ABX, taps: [msg`Matched ${letter}`] },
  'quiz-preparing': {
    route: `${route}?mode=AB&borderIds=${SHIP_SHEEP}`,
    setUp: ({ device: { speechEngine } }) => {
      speechEngine.canSynthesizeToFile = true;
      speechEngine.synthesisDurationMs = LONG_DURATION_MS;
    },
  },
  'quiz-paused': { ...AB, setUp: interruptFirstSound },
  'quiz-quit-confirmation': { ...AB, taps: [msg`Quit round`] },
  'quiz-audio-failed': { ...AB, setUp: failSpeech },
  'quiz-blocked': {
    route: `${route}?mode=AB&borderIds=thought-north`,
    isVoiceEnabled: (voice) => voice.accent === 'UK',
  },
  'quiz-timed-out': {
    route,
    activeRound: createActiveRound(6, {
      borderId: SHIP_SHEEP,
      finishedAt: `${TODAY}T09:00:00.000Z`,
    }),
  },
};
