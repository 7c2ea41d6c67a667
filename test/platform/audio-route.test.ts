// First, so that expo-audio is mocked before anything imports it.
import {
  CLIP_URI,
  countReleaseCalls,
  nativePlayers,
  PAUSED,
  playClip,
  PLAYING,
  SILENCE_URI,
} from './mock-expo-audio';

import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioPlayer } from '../../src/platform/audio-player';
import { mockAppState } from './mock-app-state';
import { flushPromises } from './start-playback';

let setAppState;
beforeEach(() => {
  setAppState = mockAppState();
});

describe('holdRoute', () => {
  const listPlayingUris = () =>
    nativePlayers.filter(({ playing }) => playing).map(({ uri }) => uri);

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
