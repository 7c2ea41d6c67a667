import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createExpoSpeechEngine } from '../../src/platform/expo-speech-engine';
import { mockAppState } from './mock-app-state';
import { startPlayback } from './start-playback';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

const UTTERANCE = { text: 'ship', voiceId: 'samantha', speed: 0.8, pitch: 1 };

let setAppState;

async function speakWord() {
  const engine = createExpoSpeechEngine();
  const playback = await startPlayback((options) => engine.speak(UTTERANCE, options));
  return { ...playback, callbacks: Speech.speak.mock.lastCall[1] };
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = mockAppState();
  // iOS can answer stop() with onDone.
  Speech.stop.mockImplementation(async () => Speech.speak.mock.lastCall[1].onDone());
});

it('lists every voice as installed and local', async () => {
  const voice = { identifier: 'samantha', name: 'Samantha', language: 'en-US', quality: 'Default' };
  Speech.getAvailableVoicesAsync.mockResolvedValue([voice]);

  await expect(createExpoSpeechEngine().listVoices()).resolves.toEqual([
    { ...voice, isNetworkRequired: false, isInstalled: true },
  ]);
});

it('passes the voice, language, rate and pitch', async () => {
  await speakWord();

  expect(Speech.speak).toHaveBeenCalledWith(
    'ship',
    expect.objectContaining({ voice: 'samantha', language: 'en', rate: 0.8, pitch: 1 }),
  );
});

it('speaks with the silent switch on', async () => {
  await speakWord();

  expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
});

it.each([
  [['onStart', 'onDone', 'onDone'], 'finished'],
  [['onStart', 'onDone', 'onError'], 'finished'],
  [['onStart', 'onStopped', 'onDone'], 'interrupted'],
])('resolves the callbacks %j as %s', async (callbackNames, expectedEnd) => {
  const { callbacks, end } = await speakWord();

  callbackNames.forEach((name) => callbacks[name]());

  await expect(end).resolves.toBe(expectedEnd);
});

it('rejects an error without a message with the utterance', async () => {
  const { callbacks, end } = await speakWord();

  callbacks.onError(new Error());

  await expect(end).rejects.toThrow('voiceId=samantha, text="ship"');
});

it('does not report an abort as completion', async () => {
  const { abort, end } = await speakWord();

  abort();

  await expect(end).resolves.toBe('interrupted');
});

it('ignores onStart after an abort', async () => {
  const { abort, callbacks, onStart } = await speakWord();

  abort();
  callbacks.onStart();

  expect(onStart).not.toHaveBeenCalled();
});

it('does not stop a later utterance when a finished one is aborted', async () => {
  const { abort, callbacks, end } = await speakWord();
  callbacks.onDone();
  await end;

  abort();

  expect(Speech.stop).not.toHaveBeenCalled();
});

it('stops when the app becomes inactive', async () => {
  const { end } = await speakWord();

  setAppState('inactive');

  await expect(end).resolves.toBe('interrupted');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
