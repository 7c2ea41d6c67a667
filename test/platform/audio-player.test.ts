import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioPlayer } from '../../src/platform/audio-player';
import { mockAppState } from './mock-app-state';
import { flushPromises, startPlayback } from './start-playback';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));

const CLIP_URI = 'file:///cache/ship.wav';
const SILENCE_URI = 'file:///cache/silence.wav';
const PAUSED = { playing: false, timeControlStatus: 'paused', duration: 1.2, currentTime: 0 };
const PLAYING = { ...PAUSED, playing: true, timeControlStatus: 'playing' };
const FINISHED = { ...PAUSED, currentTime: 1.2, didJustFinish: true };

let nativePlayers;
let setAppState;

function createNativePlayer({ uri }, options) {
  const player = {
    uri,
    options,
    playing: false,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(() => (player.playing = false)),
    remove: jest.fn(),
    release: jest.fn(),
    // A status that is already queued still arrives after the subscription is removed.
    addListener(_eventName, listener) {
      player.emit = listener;
      return { remove: jest.fn() };
    },
  };
  nativePlayers.push(player);
  return player;
}

function countReleaseCalls({ pause, remove, release }) {
  return [pause, remove, release].map((method) => method.mock.calls.length);
}

async function playClip(audioPlayer = createAudioPlayer()) {
  const playback = await startPlayback((options) => audioPlayer.play(CLIP_URI, options));
  return { ...playback, player: nativePlayers.at(-1) };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  nativePlayers = [];
  ExpoAudio.setIsAudioActiveAsync.mockClear();
  setAppState = mockAppState();
  ExpoAudio.createAudioPlayer.mockReset().mockImplementation(createNativePlayer);
  ExpoAudio.setAudioModeAsync.mockReset();
});

describe('play', () => {
  it('sets a mode that ignores the silent switch, once', async () => {
    const audioPlayer = createAudioPlayer();

    await playClip(audioPlayer);
    await playClip(audioPlayer);

    expect(ExpoAudio.setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
  });

  it('sets the mode again after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
    const audioPlayer = createAudioPlayer();

    await playClip(audioPlayer);
    await playClip(audioPlayer);

    expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledTimes(2);
  });

  it('keeps the audio session active', async () => {
    expect((await playClip()).player.options.keepAudioSessionActive).toBe(true);
  });

  it('calls onStart once for repeated status updates', async () => {
    const { player, onStart } = await playClip();

    [PLAYING, PLAYING, FINISHED].forEach((status) => player.emit(status));

    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['didJustFinish', [PLAYING, FINISHED], 'finished'],
    ['a pause while loading', [PLAYING, PAUSED, PLAYING, FINISHED], 'finished'],
    ['buffering', [{ ...PAUSED, currentTime: 0.3, isBuffering: true }, FINISHED], 'finished'],
    ['a pause at the end', [PLAYING, { ...PAUSED, currentTime: 1.19 }], 'finished'],
    ['an outside pause', [PLAYING, { ...PAUSED, currentTime: 0.3 }, FINISHED], 'interrupted'],
  ])('resolves after %s', async (_description, statuses, expectedEnd) => {
    const { player, end } = await playClip();

    statuses.forEach((status) => player.emit(status));

    await expect(end).resolves.toBe(expectedEnd);
  });

  it.each([
    ['the end', FINISHED],
    ['an outside pause', { ...PAUSED, currentTime: 0.3 }],
    ['an error', { ...PAUSED, error: 'Source error' }],
  ])('releases the player once after %s', async (_description, status) => {
    const { player, abort } = await playClip();

    player.emit(status);
    await flushPromises();
    abort();

    expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
  });

  it('rejects for a file that the system has purged', async () => {
    const { player, end } = await playClip();

    player.emit({ ...PAUSED, error: 'Source error' });

    await expect(end).rejects.toThrow(`fileUri=${CLIP_URI}, error=Source error`);
  });

  it('resolves "interrupted" when the session cannot be activated', async () => {
    ExpoAudio.createAudioPlayer.mockImplementationOnce((source) => {
      const player = createNativePlayer(source);
      player.play.mockImplementation(() => {
        throw new Error('Session activation failed');
      });
      return player;
    });

    const { player, end } = await playClip();

    await expect(end).resolves.toBe('interrupted');
    expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
  });

  it('releases the player synchronously on abort', async () => {
    const { player, abort } = await playClip();

    abort();

    expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
  });

  it('creates no player when aborted while the mode is set', async () => {
    const controller = new AbortController();
    const end = createAudioPlayer().play(CLIP_URI, { signal: controller.signal });

    controller.abort();
    await end;

    expect(nativePlayers).toEqual([]);
  });

  it('releases the player in the background, so that it cannot resume', async () => {
    const { player, end } = await playClip();

    setAppState('background');

    expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
    await expect(end).resolves.toBe('interrupted');
  });

  it('creates no player in the background', async () => {
    setAppState('background');

    const { end } = await playClip();

    expect([await end, nativePlayers]).toEqual(['interrupted', []]);
  });

  it('resolves "interrupted" when the route is lost', async () => {
    const subscribeToRouteLoss = jest.fn();
    const { end } = await playClip(createAudioPlayer(subscribeToRouteLoss));

    subscribeToRouteLoss.mock.calls[0][0]();

    await expect(end).resolves.toBe('interrupted');
  });
});

describe('holdRoute', () => {
  const listPlayingUris = () => nativePlayers.filter((p) => p.playing).map(({ uri }) => uri);

  async function holdRoute(audioPlayer = createAudioPlayer(), onInterruption = jest.fn()) {
    const releaseRoute = audioPlayer.holdRoute(SILENCE_URI, onInterruption);
    await flushPromises();
    return releaseRoute;
  }

  it('loops the silent file', async () => {
    await holdRoute();

    expect(nativePlayers).toMatchObject([{ uri: SILENCE_URI, loop: true, playing: true }]);
  });

  it('releases the player once', async () => {
    const releaseRoute = await holdRoute();

    releaseRoute();
    releaseRoute();

    expect(countReleaseCalls(nativePlayers[0])).toEqual([1, 1, 1]);
  });

  it('creates no player when released while the mode is set', async () => {
    createAudioPlayer().holdRoute(SILENCE_URI)();
    await flushPromises();

    expect(nativePlayers).toEqual([]);
  });

  it.each([
    [['background'], []],
    [['background', 'active'], [SILENCE_URI]],
  ])('after the states %j plays %j', async (states, expectedUris) => {
    await holdRoute();

    states.forEach((state) => setAppState(state));

    expect(listPlayingUris()).toEqual(expectedUris);
  });

  it.each([
    ['a lasting pause', [PLAYING, PAUSED], 1],
    ['a pause where the loop wraps around', [PLAYING, PAUSED, PLAYING], 0],
    ['a slow start', [PAUSED], 0],
  ])('counts the interruptions of %s', async (_description, statuses, expectedCount) => {
    const onInterruption = jest.fn();
    await holdRoute(createAudioPlayer(), onInterruption);

    for (const status of statuses) Object.assign(nativePlayers[0], status).emit(status);
    jest.advanceTimersByTime(1000);

    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  });

  it('ends the idle audio session on iOS only', async () => {
    (await holdRoute())();

    jest.advanceTimersByTime(3000);

    expect(ExpoAudio.setIsAudioActiveAsync.mock.calls).toEqual(
      Platform.OS === 'ios' ? [[false]] : [],
    );
  });

  it('keeps the audio session between two words', async () => {
    const audioPlayer = createAudioPlayer();
    await holdRoute(audioPlayer);
    (await playClip(audioPlayer)).abort();

    jest.advanceTimersByTime(3000);

    expect(ExpoAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('restarts a loop that the system paused, with the next word', async () => {
    const audioPlayer = createAudioPlayer();
    await holdRoute(audioPlayer);
    nativePlayers[0].playing = false;

    await playClip(audioPlayer);

    expect(listPlayingUris()).toEqual([SILENCE_URI, CLIP_URI]);
  });
});
