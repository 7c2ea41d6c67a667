import * as ExpoAudio from 'expo-audio';

import { createAudioPlayer } from '../../src/platform/audio-player';
import { startPlayback } from './start-playback';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));

export const CLIP_URI = 'file:///cache/ship.wav';
export const SILENCE_URI = 'file:///cache/silence.wav';
export const PAUSED = {
  playing: false,
  timeControlStatus: 'paused',
  duration: 1.2,
  currentTime: 0,
};
export const PLAYING = { ...PAUSED, playing: true, timeControlStatus: 'playing' };
export const FINISHED = { ...PAUSED, currentTime: 1.2, didJustFinish: true };

/** Every player that the current test has created, oldest first. */
export const nativePlayers = [];

export function createNativePlayer({ uri }, options) {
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

export function countReleaseCalls({ pause, remove, release }) {
  return [pause, remove, release].map((method) => method.mock.calls.length);
}

export async function playClip(audioPlayer = createAudioPlayer()) {
  const playback = await startPlayback((options) => audioPlayer.play(CLIP_URI, options));
  return { ...playback, player: nativePlayers.at(-1) };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  nativePlayers.length = 0;
  ExpoAudio.setIsAudioActiveAsync.mockClear();
  ExpoAudio.createAudioPlayer.mockReset().mockImplementation(createNativePlayer);
  ExpoAudio.setAudioModeAsync.mockReset();
});
