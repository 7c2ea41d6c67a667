import type { AudioStatus } from 'expo-audio';

import { isForeground } from './app-lifecycle';
import type { NativePlayer, StartNativePlayer } from './native-player';

/** The loop can report a brief pause where it wraps around. */
const PAUSE_CONFIRMATION_DELAY_MS = 400;

/** Loops a silent file. The system pauses it for a call, which reveals one between two words. */
export class SilenceLoop {
  private player: NativePlayer | null = null;
  private hasStarted = false;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly startPlayer: StartNativePlayer,
    private readonly silenceUri: string,
    private readonly onInterruption: () => void,
  ) {}

  /** Starts the loop unless it is playing or the app is in the background. */
  ensurePlaying(): void {
    if (!isForeground() || this.player?.isPlaying()) return;
    this.stop();
    this.player = this.startPlayer(this.silenceUri, {
      isLooping: true,
      onStatus: (status) => this.watchForPause(status),
    });
  }

  stop(): void {
    clearTimeout(this.pauseTimer);
    this.player?.release();
    this.player = null;
    this.hasStarted = false;
  }

  private watchForPause(status: AudioStatus): void {
    this.hasStarted ||= status.playing;
    clearTimeout(this.pauseTimer);
    if (status.playing || !this.hasStarted) return;

    this.pauseTimer = setTimeout(() => {
      if (!this.player || this.player.isPlaying()) return;
      this.stop();
      this.onInterruption();
    }, PAUSE_CONFIRMATION_DELAY_MS);
  }
}
