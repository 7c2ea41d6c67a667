import type { AudioStatus } from 'expo-audio';

import type { AudioPlayer } from '../services/audio-player';
import { isForeground, subscribeToForeground } from './app-lifecycle';
import { createAudioModeSetter } from './audio-mode';
import { createNativePlayerStarter } from './native-player';
import { runPlayback } from './playback';
import type { PlaybackReporter, SubscribeToRouteLoss } from './playback';
import { SilenceLoop } from './silence-loop';

/** iOS can report the pause at the end of a file before it reports didJustFinish. */
const END_TOLERANCE_SECONDS = 0.05;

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
  const startPlayer = createNativePlayerStarter();
  const silenceLoops = new Set<SilenceLoop>();

  return {
    async play(fileUri, options) {
      await setAudioMode();
      return runPlayback(options, (reporter) => {
        // A call or a route change stops the loop, so each word checks it.
        silenceLoops.forEach((loop) => loop.ensurePlaying());
        const player = startPlayer(fileUri, {
          isLooping: false,
          onStatus: (status) => reportStatus(status, fileUri, reporter),
        });
        if (!player) reporter.reportEnd('interrupted');
        const unsubscribe = subscribeToRouteLoss?.(() => reporter.reportEnd('interrupted'));
        return () => {
          unsubscribe?.();
          player?.release();
        };
      });
    },

    holdRoute(silenceUri, onInterruption) {
      const loop = new SilenceLoop(startPlayer, silenceUri, onInterruption);
      silenceLoops.add(loop);
      void setAudioMode().then(() => {
        if (silenceLoops.has(loop)) loop.ensurePlaying();
      });
      const unsubscribeFromRouteLoss = subscribeToRouteLoss?.(onInterruption);
      const unsubscribeFromForeground = subscribeToForeground(() =>
        isForeground() ? loop.ensurePlaying() : loop.stop(),
      );
      return () => {
        silenceLoops.delete(loop);
        unsubscribeFromRouteLoss?.();
        unsubscribeFromForeground();
        loop.stop();
      };
    },
  };
}
