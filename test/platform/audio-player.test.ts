// First, so that expo-audio is mocked before anything imports it.
import {
  CLIP_URI,
  countReleaseCalls,
  createNativePlayer,
  FINISHED,
  nativePlayers,
  PAUSED,
  playClip,
  PLAYING,
} from './mock-expo-audio';

import * as ExpoAudio from 'expo-audio';

import { createAudioPlayer } from '../../src/platform/audio-player';
import { mockAppState } from './mock-app-state';
import { flushPromises } from './start-playback';

let setAppState;
beforeEach(() => {
  setAppState = mockAppState();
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

  describe('when the session cannot be activated', () => {
    beforeEach(() => {
      ExpoAudio.createAudioPlayer.mockImplementationOnce((source) => {
        const player = createNativePlayer(source);
        player.play.mockImplementation(() => {
          throw new Error('Session activation failed');
        });
        return player;
      });
    });

    it('resolves "interrupted"', async () => {
      const { end } = await playClip();

      await expect(end).resolves.toBe('interrupted');
    });

    it('releases the player', async () => {
      const { player } = await playClip();

      expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
    });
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
    const { player } = await playClip();

    setAppState('background');

    expect(countReleaseCalls(player)).toEqual([1, 1, 1]);
  });

  it('resolves "interrupted" when the app enters the background', async () => {
    const { end } = await playClip();

    setAppState('background');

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
