import { once } from 'es-toolkit';

import type { PlaybackEnd, PlaybackOptions } from '../services/speech-engine';
import type { Unsubscribe } from '../services/system-services';
import { isForeground, subscribeToForeground } from './app-lifecycle';

/** Calls listener when headphones are unplugged or disconnected. */
export type SubscribeToRouteLoss = (listener: () => void) => Unsubscribe;

/** Each function may be called repeatedly and at any time. */
export interface PlaybackReporter {
  readonly reportStart: () => void;
  readonly reportEnd: (end: PlaybackEnd) => void;
  readonly reportError: (error: unknown) => void;
}

/** Starts a sound, and returns the function that stops it and frees its resources. */
type StartSound = (reporter: PlaybackReporter) => (isFinished: boolean) => void;

/**
 * Runs one sound. The first outcome wins, so a late callback cannot turn a stop into a completion.
 * An abort and a move to the background both stop the sound and resolve "interrupted".
 */
export async function runPlayback(
  { signal, onStart }: PlaybackOptions,
  startSound: StartSound,
): Promise<PlaybackEnd> {
  if (signal.aborted || !isForeground()) return 'interrupted';

  let resolveEnd: (end: PlaybackEnd) => void;
  let rejectEnd: (error: unknown) => void;
  const outcome = new Promise<PlaybackEnd>((resolve, reject) => {
    resolveEnd = resolve;
    rejectEnd = reject;
  });

  let canReportStart = true;
  const reporter: PlaybackReporter = {
    reportStart() {
      if (!canReportStart) return;
      canReportStart = false;
      onStart();
    },
    reportEnd(end) {
      canReportStart = false;
      resolveEnd(end);
    },
    reportError(error) {
      canReportStart = false;
      rejectEnd(error);
    },
  };

  const releaseSound = once(startSound(reporter));
  function interruptSound(): void {
    reporter.reportEnd('interrupted');
    // Synchronous, so that the stop reaches the engine before the caller's next sound does.
    releaseSound(false);
  }
  signal.addEventListener('abort', interruptSound);
  const unsubscribeFromForeground = subscribeToForeground(interruptSound);

  let end: PlaybackEnd | undefined;
  try {
    end = await outcome;
    return end;
  } finally {
    signal.removeEventListener('abort', interruptSound);
    unsubscribeFromForeground();
    releaseSound(end === 'finished');
  }
}
