import { requireNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeechEngine } from '../../src/platform/device-speech-engine';
import { mockAppState } from './mock-app-state';
import { startPlayback } from './start-playback';

jest.mock('expo', () => {
  const nativeModule = {};
  return { requireNativeModule: () => nativeModule };
});
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

const UTTERANCE = { text: 'ship', voiceId: 'en-us-x-tpf-local', speed: 0.9, pitch: 1.1 };
const FILE_URI = 'file:///cache/ship.wav';
const nativeModule = requireNativeModule('SpeechSynthesis');

let requests;
let subscriptions;

function addRequest(requestId) {
  return new Promise((resolve, reject) => requests.push({ requestId, resolve, reject }));
}

function emitEvent(eventName, event) {
  [...subscriptions]
    .filter((subscription) => subscription.eventName === eventName)
    .forEach(({ listener }) => listener(event));
}

function speakWord() {
  return startPlayback((options) => createDeviceSpeechEngine().speak(UTTERANCE, options));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockAppState();
  requests = [];
  subscriptions = new Set();
  Object.assign(nativeModule, {
    synthesizeToFile: jest.fn(addRequest),
    speak: jest.fn(addRequest),
    // The cancelled request stays pending, as with an engine that never calls back.
    cancel: jest.fn(async () => undefined),
    listVoices: jest.fn(),
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
  });
});

describe('synthesizeToFile', () => {
  function synthesizeWord(controller = new AbortController(), engine = createDeviceSpeechEngine()) {
    return engine.synthesizeToFile(UTTERANCE, FILE_URI, controller.signal);
  }

  it('passes the utterance and the file to the module', async () => {
    const result = synthesizeWord();

    requests[0].resolve(null);
    await result;

    expect(nativeModule.synthesizeToFile.mock.calls).toEqual([
      [expect.any(String), UTTERANCE, FILE_URI],
    ]);
  });

  it('gives each request its own id', () => {
    const engine = createDeviceSpeechEngine();

    synthesizeWord(new AbortController(), engine);
    synthesizeWord(new AbortController(), engine);

    expect(requests[0].requestId).not.toBe(requests[1].requestId);
  });

  it('rejects when the module does', async () => {
    const result = synthesizeWord();

    requests[0].reject(new Error('The voice is not available'));

    await expect(result).rejects.toThrow('The voice is not available');
  });

  it('rejects on abort', async () => {
    const controller = new AbortController();
    const result = synthesizeWord(controller);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
  });

  it('cancels the request on abort', async () => {
    const controller = new AbortController();
    const result = synthesizeWord(controller);

    controller.abort();
    await Promise.allSettled([result]);

    expect(nativeModule.cancel).toHaveBeenCalledWith(requests[0].requestId);
  });

  it('sends no request for an aborted signal', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(synthesizeWord(controller)).rejects.toThrow('aborted');
    expect(requests).toEqual([]);
  });
});

if (Platform.OS === 'ios') {
  it('lists voices through expo-speech', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'samantha' }]);

    await expect(createDeviceSpeechEngine().listVoices()).resolves.toMatchObject([
      { identifier: 'samantha' },
    ]);
  });

  it('speaks through expo-speech', async () => {
    await speakWord();

    expect(Speech.speak).toHaveBeenCalledWith('ship', expect.anything());
  });
}

if (Platform.OS === 'android') {
  it('lists voices with the flags from the module', async () => {
    const voices = [{ identifier: 'en-au-x-aua-local', isInstalled: false }];
    nativeModule.listVoices.mockResolvedValue(voices);

    await expect(createDeviceSpeechEngine().listVoices()).resolves.toEqual(voices);
  });

  it.each([
    [true, 'finished'],
    [false, 'interrupted'],
  ])('resolves the speak result %s as %s', async (isFinished, expectedEnd) => {
    const { end } = await speakWord();

    requests[0].resolve(isFinished);

    await expect(end).resolves.toBe(expectedEnd);
  });

  it('calls onStart for its own request', async () => {
    const { onStart } = await speakWord();

    emitEvent('onSpeechStart', { requestId: requests[0].requestId });

    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('ignores the start of another request', async () => {
    const { onStart } = await speakWord();

    emitEvent('onSpeechStart', { requestId: 'another-request' });

    expect(onStart).not.toHaveBeenCalled();
  });

  it('cancels live speech when headphones are unplugged', async () => {
    const { end } = await speakWord();

    emitEvent('onRouteLoss');

    await expect(end).resolves.toBe('interrupted');
    expect(nativeModule.cancel).toHaveBeenCalledWith(requests[0].requestId);
  });

  it('removes its listeners on abort', async () => {
    const { abort } = await speakWord();

    abort();

    expect(subscriptions.size).toBe(0);
  });
}
