import type { PlaybackEnd, PlaybackOptions } from './speech-engine';

export interface AudioPlayer {
  /** Rejects when the file cannot be played. May never settle, so the caller applies a timeout. */
  play(fileUri: string, options: PlaybackOptions): Promise<PlaybackEnd>;
  /**
   * Loops the silent WAV file at silenceUri, so that idle Bluetooth headphones do not drop the
   * start of a word. Calls onInterruption for a call or unplugged headphones, also between words.
   * Returns the function that releases the route.
   */
  holdRoute(silenceUri: string, onInterruption: () => void): () => void;
}
