import type { DeviceVoice } from '../domain/voice';

export interface Utterance {
  readonly text: string;
  readonly voiceId: string;
  /** Multiplier of the engine's default rate. */
  readonly speed: number;
  /** Multiplier of the voice's default pitch. */
  readonly pitch: number;
}

export interface PlaybackOptions {
  /** Aborting stops the sound. The caller ignores how the promise settles after that. */
  readonly signal: AbortSignal;
  readonly onStart: () => void;
}

/** "interrupted": the system stopped the sound, for a call or unplugged headphones. */
export type PlaybackEnd = 'finished' | 'interrupted';

/** A call may never settle on a real device, so src/speech applies a timeout to each one. */
export interface SpeechEngine {
  /** When false, all speech is live and synthesizeToFile is never called. */
  readonly canSynthesizeToFile: boolean;
  /** Rejects when no engine starts. The first list after launch can be empty. */
  listVoices(): Promise<DeviceVoice[]>;
  speak(utterance: Utterance, options: PlaybackOptions): Promise<PlaybackEnd>;
  /** Writes a WAV file, which can be empty or truncated. Calls must not overlap. */
  synthesizeToFile(utterance: Utterance, fileUri: string, signal: AbortSignal): Promise<void>;
}
