import type { RandomSource } from '../domain/random';
import type { Voice } from '../domain/voice';

/** A shuffled order of the voices, in which a voice that was used moves to the end. */
export class VoiceRotation {
  /** An unused voice has a random rank below 1. */
  private readonly rankByVoiceId = new Map<string, number>();
  private useCount = 0;

  constructor(private readonly random: RandomSource) {}

  /** Returns the same order until markUsed is called, so a prefetch picks the same voice. */
  orderVoices(voices: readonly Voice[]): Voice[] {
    return [...voices].sort((left, right) => this.getRank(left.id) - this.getRank(right.id));
  }

  markUsed(voiceId: string): void {
    this.useCount += 1;
    this.rankByVoiceId.set(voiceId, this.useCount);
  }

  private getRank(voiceId: string): number {
    const rank = this.rankByVoiceId.get(voiceId) ?? this.random();
    this.rankByVoiceId.set(voiceId, rank);
    return rank;
  }
}
