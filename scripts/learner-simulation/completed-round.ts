import { getOppositeSide } from '../../src/domain/border';
import type { Catalog } from '../../src/domain/border';
import { selectRoundPairs } from '../../src/domain/pair-selection';
import type { LearnerProgress } from '../../src/domain/progress';
import type { RandomSource } from '../../src/domain/random';
import type { CompletedRound, RoundRequest, Trial } from '../../src/domain/round';
import { generateTrials, RECOMMENDED_VOICE_COUNT } from '../../src/domain/trial-generation';
import type { TrialDraft } from '../../src/domain/trial-generation';
import type { Voice } from '../../src/domain/voice';

interface RoundInput {
  readonly request: RoundRequest;
  readonly catalog: Catalog;
  readonly progress: LearnerProgress;
  readonly voice: Voice;
  readonly now: Date;
  readonly random: RandomSource;
  readonly isAnswerCorrect: (borderId: string, trialIndex: number) => boolean;
}

/** Returns the round that the app generates for request, with every trial answered. */
export function createCompletedRound(input: RoundInput): CompletedRound {
  const { request, catalog, progress, voice, random } = input;
  const pairs = selectRoundPairs({
    request,
    catalog,
    progress,
    random,
    isKnownMerged: () => false,
  });
  const id = `round-${progress.finishedRoundCount + 1}`;
  const timestamp = input.now.toISOString();
  const drafts = generateTrials({
    pairs,
    mode: request.mode,
    eligibleVoiceCount: RECOMMENDED_VOICE_COUNT,
    catalog,
    progress,
    random,
  });

  const answerTrial = (draft: TrialDraft, trialIndex: number): Trial => ({
    ...draft,
    id: `${id}-${trialIndex}`,
    trialIndex,
    voiceId: voice.id,
    voiceName: voice.name,
    voiceAccent: voice.accent,
    isLiveSpeech: false,
    referenceVoiceId: draft.referenceOrder === null ? null : voice.id,
    answer: input.isAnswerCorrect(draft.borderId, trialIndex)
      ? draft.target
      : getOppositeSide(draft.target),
    answeredAt: timestamp,
  });

  return {
    id,
    borderId: request.mode === 'mixed' ? null : (request.borderIds[0] ?? null),
    mode: request.mode,
    startedAt: timestamp,
    finishedAt: timestamp,
    localDate: timestamp.slice(0, 'YYYY-MM-DD'.length),
    // In the order of the pairs, so that trialIndex tells isAnswerCorrect which pair it answers.
    trials: pairs
      .flatMap((pair) => drafts.filter(({ pairId }) => pairId === pair.id))
      .map(answerTrial),
  };
}
