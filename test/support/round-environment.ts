import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { RoundRunner } from '../../src/round/round-runner';
import { createRoundServices } from '../../src/round/round-services';
import { createSpeech } from '../../src/speech/speech';
import { openStorage } from '../../src/storage/storage';
import { createFakeDevice } from '../fakes/fake-device';
import { createFaultyDatabaseProvider } from '../fakes/faulty-database';
import { createNodeDatabaseProvider } from '../fakes/node-database';
import { SAMANTHA, SAMPLE_VOICES } from '../fakes/sample-voices';
import { renderSyntheticWord } from '../fakes/synthetic-word';

export const AB_REQUEST = { mode: 'AB', borderIds: ['kit-fleece'] };
export const SHIP = { text: 'ship', voiceId: SAMANTHA.identifier, speed: 1, pitch: 1 };

const cleanups = [];
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/** Returns the speech and round layers on fakes and fake timers, before any voice is listed. */
export async function createUnlistedEnvironment() {
  jest.useFakeTimers();
  const directory = mkdtempSync(join(tmpdir(), 'vowel-ear-'));
  const database = createFaultyDatabaseProvider(createNodeDatabaseProvider(directory));
  const device = createFakeDevice();
  const storage = await openStorage(database.provider, device.clock);
  cleanups.push(storage.close, () => rmSync(directory, { recursive: true }));
  const speech = createSpeech(device, storage);
  return { ...device, database, ...createRoundServices({ services: device, storage, speech }) };
}

export async function createEnvironment(voices = SAMPLE_VOICES) {
  const environment = await createUnlistedEnvironment();
  environment.speechEngine.voices = voices;
  await environment.speech.discovery.refreshVoices();
  return environment;
}

/** Runs the fake timers until none is left, and returns the result of promise. */
export async function runUntilIdle(promise) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

export function createJob(priority = 'foreground', signal = new AbortController().signal) {
  return { priority, signal };
}

export function startRound({ roundPreparer }, request = AB_REQUEST) {
  return runUntilIdle(roundPreparer.startRound(request, new AbortController().signal));
}

/** Returns a runner whose first question has played. */
export async function startRunner(environment, request = AB_REQUEST) {
  const round = await startRound(environment, request);
  const feedback = { announceTrial: () => Promise.resolve(), reportComparisonFailure: jest.fn() };
  const runner = new RoundRunner(environment, round, feedback);
  await runUntilIdle(runner.resume());
  return runner;
}

/** Makes the voices say each of words, from side B of kit-fleece, like its side A partner. */
export function mergeWords({ speechEngine }, voices, words) {
  const partners = { sheep: 'ship', seat: 'sit', reach: 'rich', least: 'list', green: 'grin' };
  const renderWord = speechEngine.renderWord;
  speechEngine.renderWord = (utterance) =>
    words.includes(utterance.text) && voices.some((voice) => voice.identifier === utterance.voiceId)
      ? renderSyntheticWord({ ...utterance, text: partners[utterance.text] })
      : renderWord(utterance);
}

export function listDistinct(items, key) {
  return [...new Set(items.map((item) => item[key]))].sort();
}
