import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

const STATUS_INTERVAL_MS = 100;
/** Longer than the gap between two words, which must not close the route. */
const SESSION_IDLE_TIMEOUT_MS = 3000;

interface NativePlayerOptions {
  readonly isLooping: boolean;
  readonly onStatus: (status: AudioStatus) => void;
}

export interface NativePlayer {
  readonly isPlaying: () => boolean;
  /** Call exactly once. */
  readonly release: () => void;
}

/** Returns null when iOS refuses to activate the audio session, as it does during a call. */
export type StartNativePlayer = (uri: string, options: NativePlayerOptions) => NativePlayer | null;

/** Returns a function that starts expo-audio players, and ends their session once all are idle. */
export function createNativePlayerStarter(): StartNativePlayer {
  let playerCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  return (uri, { isLooping, onStatus }) => {
    // Without keepAudioSessionActive, iOS closes the route after each word and cuts off live speech.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    const subscription = player.addListener('playbackStatusUpdate', onStatus);
    playerCount += 1;
    clearTimeout(idleTimer);

    function releasePlayer(): void {
      subscription.remove();
      // pause() gives up Android's audio focus, remove() prevents the automatic resume, and
      // release() frees the decoder, of which Android grants only a few.
      player.pause();
      player.remove();
      player.release();
      playerCount -= 1;
      // Lets the user's music resume. On Android the same call would disable playback.
      if (playerCount === 0 && Platform.OS === 'ios') {
        idleTimer = setTimeout(() => {
          setIsAudioActiveAsync(false).catch(console.warn);
        }, SESSION_IDLE_TIMEOUT_MS);
      }
    }

    try {
      player.loop = isLooping;
      player.play();
      return { isPlaying: () => player.playing, release: releasePlayer };
    } catch {
      releasePlayer();
      return null;
    }
  };
}
