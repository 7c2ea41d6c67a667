import { createAudioPlayer as createNativePlayer } from 'expo-audio';
import type { AudioPlayer as NativePlayer, AudioStatus } from 'expo-audio';

import type { AudioPlayer } from '../services/audio-player';
import { isForeground, subscribeToForeground } from './app-lifecycle';
import { createAudioModeSetter } from './audio-mode';
import { runPlayback } from './playback';
import type { PlaybackReporter, SubscribeToRouteLoss } from './playback';

const STATUS_INTERVAL_MS = 100;
/** iOS can report the pause at the end of a file before it reports didJustFinish. */
const END_TOLERANCE_SECONDS = 0.05;

function releasePlayer(player: NativePlayer): void {
  // pause() gives up Android's audio focus, remove() prevents the automatic resume, and release()
  // frees the decoder, of which Android grants only a few.
  player.pause();
  player.remove();
  player.release();
}

/** Throws when iOS refuses to activate the audio session, as it does during a call. */
function startPlayer(uri: string, { isLooping }: { isLooping: boolean }): NativePlayer {
  // Without keepAudioSessionActive, iOS closes the route after each word and cuts off live speech.
  const player = createNativePlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  try {
    player.loop = isLooping;
    player.play();
    return player;
  } catch (error) {
    releasePlayer(player);
    throw error;
  }
}

function reportStatus(status: AudioStatus, fileUri: string, reporter: PlaybackReporter): void {
  // A player is also "paused" while it loads, but then its position is 0.
  const isStopped =
    status.timeControlStatus === 'paused' && !status.isBuffering && status.currentTime > 0;
  const isAtEnd =
    status.duration > 0 && status.currentTime >= status.duration - END_TOLERANCE_SECONDS;

  if (status.error) {
    reporter.reportError(new Error(`Playback failed: fileUri=${fileUri}, error=${status.error}`));
  } else if (status.didJustFinish || (isStopped && isAtEnd)) {
    reporter.reportStart();
    reporter.reportEnd('finished');
  } else if (status.playing) {
    reporter.reportStart();
  } else if (isStopped) {
    reporter.reportEnd('interrupted');
  }
}

/** subscribeToRouteLoss is for Android, where expo-audio plays on after headphones are unplugged. */
export function createAudioPlayer(subscribeToRouteLoss?: SubscribeToRouteLoss): AudioPlayer {
  const setAudioMode = createAudioModeSetter();
  const silenceRestarters = new Set<() => void>();

  return {
    async play(fileUri, options) {
      await setAudioMode();
      return runPlayback(options, (reporter) => {
        silenceRestarters.forEach((restartSilence) => restartSilence());
        const player = startPlayer(fileUri, { isLooping: false });
        const subscription = player.addListener('playbackStatusUpdate', (status) =>
          reportStatus(status, fileUri, reporter),
        );
        const unsubscribe = subscribeToRouteLoss?.(() => reporter.reportEnd('interrupted'));
        return () => {
          unsubscribe?.();
          subscription.remove();
          releasePlayer(player);
        };
      });
    },

    holdRoute(silenceUri) {
      let player: NativePlayer | null = null;

      function stopSilence(): void {
        if (player) releasePlayer(player);
        player = null;
      }

      /** A call or a route change pauses the loop, so each word checks it. */
      function restartSilence(): void {
        if (!silenceRestarters.has(restartSilence) || !isForeground() || player?.playing) return;
        stopSilence();
        try {
          player = startPlayer(silenceUri, { isLooping: true });
        } catch (error) {
          console.warn(`holdRoute failed: silenceUri=${silenceUri}`, error);
        }
      }

      silenceRestarters.add(restartSilence);
      void setAudioMode().then(restartSilence);
      const unsubscribe = subscribeToForeground(() =>
        isForeground() ? restartSilence() : stopSilence(),
      );
      return () => {
        silenceRestarters.delete(restartSilence);
        unsubscribe();
        stopSilence();
      };
    },
  };
}
