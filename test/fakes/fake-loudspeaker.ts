import type { PlaybackEnd, PlaybackOptions, Utterance } from '../../src/services/speech-engine';

export const SOUND_DURATION_MS = 300;

/**
 * error: rejects. noCallback: never settles. instant: reports a finish without a sound.
 * repeatedStart: reports the start twice. Each is a fault of a real engine or player.
 */
export type SoundFault = 'error' | 'noCallback' | 'instant' | 'repeatedStart';

interface Sound extends Utterance {
  readonly source: 'clip' | 'live';
}

/** The output that the fake engine and the fake player share. It records what a learner hears. */
export class FakeLoudspeaker {
  readonly sounds: Sound[] = [];
  /** How often a sound started during another. */
  overlapCount = 0;
  durationMs = SOUND_DURATION_MS;
  private readonly activeSounds = new Set<(end: PlaybackEnd) => void>();

  isPlaying(): boolean {
    return this.activeSounds.size > 0;
  }

  /** Stops the current sound, as a call or unplugged headphones do. */
  interrupt(): void {
    for (const endSound of this.activeSounds) endSound('interrupted');
  }

  play(sound: Sound, options: PlaybackOptions, fault: SoundFault | null): Promise<PlaybackEnd> {
    return new Promise((resolve, reject) => {
      if (fault === 'error') reject(new Error(`Injected playback error: text="${sound.text}"`));
      if (fault === 'instant') resolve('finished');
      if (fault !== null && fault !== 'repeatedStart') return;

      const endSound = (end: PlaybackEnd): void => {
        clearTimeout(timer);
        this.activeSounds.delete(endSound);
        resolve(end);
      };
      const timer = setTimeout(() => endSound('finished'), this.durationMs);
      // iOS can report a stopped utterance as finished.
      options.signal.addEventListener('abort', () => endSound('finished'));

      if (this.isPlaying()) this.overlapCount += 1;
      this.activeSounds.add(endSound);
      this.sounds.push(sound);
      options.onStart();
      if (fault === 'repeatedStart') options.onStart();
    });
  }
}
