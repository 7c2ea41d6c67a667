import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getCurrentTrial } from '../../../src/domain/round-state';
import { createDeviceVoice } from '../../fakes/sample-voices';
import {
  createEnvironment,
  listDistinct,
  runUntilIdle,
  startRunner,
} from '../../support/round-environment';

const SLT = createDeviceVoice('slt', 'en-US');
const RMS = createDeviceVoice('rms', 'en-US');

/** Returns flite's recording. The voice slt says "sheep" as a slower and quieter "ship". */
function readRecording({ voiceId, text }) {
  const voiceName = voiceId === SLT.identifier ? 'slt' : 'rms';
  const fileName = voiceName === 'slt' && text === 'sheep' ? 'sheep-merged' : text;
  return readFileSync(join(__dirname, '../../fixtures/audio', voiceName, `${fileName}.wav`));
}

const playedSounds = [];

beforeAll(async () => {
  const environment = await createEnvironment([SLT, RMS]);
  const { loudspeaker, speechEngine, storage } = environment;
  speechEngine.renderWord = readRecording;
  await storage.updateSettings({ rotation: 'word' });

  for (let roundIndex = 0; roundIndex < 6; roundIndex += 1) {
    const runner = await startRunner(environment);
    while (runner.outcome.getValue() === null) {
      const { pairId, target } = getCurrentTrial(runner.state.getValue());
      playedSounds.push({ ...loudspeaker.sounds.at(-1), pairId });
      await runUntilIdle(runner.submitAnswer(target));
    }
  }
});

it('plays every trial from a clip of a real WAV file', () => {
  expect(listDistinct(playedSounds, 'source')).toEqual(['clip']);
});

it('never asks a voice the pair that it merges', () => {
  const sltSounds = playedSounds.filter((sound) => sound.voiceId === SLT.identifier);
  expect(listDistinct(sltSounds, 'pairId')).toEqual([
    'kit-fleece:grin-green',
    'kit-fleece:list-least',
    'kit-fleece:rich-reach',
    'kit-fleece:sit-seat',
  ]);
});
