import { SIDES } from './border';
import type { Catalog, WordPair } from './border';
import type { LearnerProgress } from './progress';
import { drawItem, shuffleItems } from './random';
import type { RandomSource } from './random';
import { TRIALS_PER_ROUND } from './round';
import type { RoundMode, Trial } from './round';

export const NATURAL_PITCH = 1;
const PITCHES = [0.9, NATURAL_PITCH, 1.1];

/** With fewer eligible voices than this, the pitch varies and the app suggests more voices. */
export const RECOMMENDED_VOICE_COUNT = 3;

/** A trial before it has an id and its voices. */
export type TrialDraft = Omit<
  Trial,
  'id' | 'voiceId' | 'voiceName' | 'voiceAccent' | 'referenceVoiceId' | 'isLiveSpeech'
>;

interface TrialGenerationInput {
  /** Five pairs appear twice each. Fewer are repeated to fill the round. */
  readonly pairs: readonly WordPair[];
  readonly mode: RoundMode;
  readonly eligibleVoiceCount: number;
  readonly catalog: Catalog;
  readonly progress: LearnerProgress;
  readonly random: RandomSource;
}

export function generateTrials(input: TrialGenerationInput): TrialDraft[] {
  const { pairs, catalog, progress, random } = input;
  const repeatCount = Math.ceil(TRIALS_PER_ROUND / pairs.length);
  const repeatedPairs = Array.from({ length: repeatCount }, () => shuffleItems(pairs, random));
  const orderedPairs = shuffleItems(repeatedPairs.flat().slice(0, TRIALS_PER_ROUND), random);

  return orderedPairs.map((pair, trialIndex) => ({
    trialIndex,
    borderId: pair.borderId,
    pairId: pair.id,
    wordA: pair.words.A.text,
    wordB: pair.words.B.text,
    kind: catalog.getBorder(pair.borderId).hasMinimalPairs ? 'word' : 'sound',
    // Drawn per trial: with one A and one B per pair, the first answer would reveal the second.
    target: drawItem(SIDES, random),
    isFirstHearing:
      !pair.isCore && !(pair.id in progress.pairs) && orderedPairs.indexOf(pair) === trialIndex,
    ...drawPresentation(input),
    answer: null,
    answeredAt: null,
  }));
}

function drawPresentation({
  mode,
  eligibleVoiceCount,
  random,
}: TrialGenerationInput): Pick<Trial, 'pitch' | 'referenceOrder' | 'referencePitch'> {
  const basePitch =
    eligibleVoiceCount < RECOMMENDED_VOICE_COUNT ? drawItem(PITCHES, random) : NATURAL_PITCH;
  if (mode !== 'ABX') return { pitch: basePitch, referenceOrder: null, referencePitch: null };

  // X has another pitch than the references, so it is never the same recording as one of them.
  const otherPitches = PITCHES.filter((pitch) => pitch !== basePitch);
  return {
    pitch: drawItem(otherPitches, random),
    referenceOrder: drawItem(['AB', 'BA'] as const, random),
    referencePitch: basePitch,
  };
}
