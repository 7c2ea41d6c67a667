import { getOppositeSide } from '../../src/domain/border';
import type { Catalog, WordPair } from '../../src/domain/border';
import { selectRoundPairs } from '../../src/domain/pair-selection';
import type { LearnerProgress } from '../../src/domain/progress';
import type { RandomSource } from '../../src/domain/random';
import type { CompletedRound, RoundRequest, Trial } from '../../src/domain/round';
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

/** Returns an answered round on the pairs that the app selects for request, each pair twice. */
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
  const isAbx = request.mode === 'ABX';

  const createTrial = (pair: WordPair, trialIndex: number): Trial => {
    const target = random() < 0.5 ? 'A' : 'B';
    return {
      id: `${id}-${trialIndex}`,
      trialIndex,
      borderId: pair.borderId,
      pairId: pair.id,
      wordA: pair.words.A.text,
      wordB: pair.words.B.text,
      kind: catalog.getBorder(pair.borderId).hasMinimalPairs ? 'word' : 'sound',
      target,
      isFirstHearing: trialIndex < pairs.length && !pair.isCore && !(pair.id in progress.pairs),
      voiceId: voice.id,
      voiceName: voice.name,
      voiceAccent: voice.accent,
      pitch: 1,
      isLiveSpeech: false,
      referenceOrder: isAbx ? 'AB' : null,
      referenceVoiceId: isAbx ? voice.id : null,
      referencePitch: isAbx ? 1 : null,
      answer: input.isAnswerCorrect(pair.borderId, trialIndex) ? target : getOppositeSide(target),
      answeredAt: timestamp,
    };
  };

  return {
    id,
    borderId: request.mode === 'mixed' ? null : (request.borderIds[0] ?? null),
    mode: request.mode,
    startedAt: timestamp,
    finishedAt: timestamp,
    localDate: timestamp.slice(0, 'YYYY-MM-DD'.length),
    trials: [...pairs, ...pairs].map(createTrial),
  };
}
