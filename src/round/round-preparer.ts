import { delay } from 'es-toolkit';

import { catalog } from '../content/catalog';
import type { WordPair } from '../domain/border';
import { selectRoundPairs } from '../domain/pair-selection';
import { createSeededRandom, drawSeed, generateId } from '../domain/random';
import type { RandomSource } from '../domain/random';
import type { Round, RoundRequest, Trial } from '../domain/round';
import { generateTrials } from '../domain/trial-generation';
import { canVoiceSpeakBorder, selectEligibleVoices } from '../domain/voice';
import type { Voice } from '../domain/voice';
import { throwIfAborted } from '../speech/cancellation';
import type { SynthesisJob } from '../speech/synthesis-queue';
import type { RoundDependencies } from './round-dependencies';
import { TrialPreparer } from './trial-preparer';

const MIN_PASSING_PAIR_COUNT = 3;
// Lets the screen that asks for the prefetch draw its first frames.
const PREFETCH_DELAY_MS = 100;

interface VoiceChoice {
  readonly voice: Voice;
  readonly passingPairs: readonly WordPair[];
}

/**
 * Builds rounds. The next round is a function of a seed that changes only when a round starts, so
 * a prefetch renders exactly the clips that the following start needs.
 */
export class RoundPreparer {
  private seed: number;

  constructor(private readonly dependencies: RoundDependencies) {
    this.seed = drawSeed(dependencies.services.random);
  }

  /** Never rejects: whatever a prefetch leaves undone, startRound does. */
  async prefetchRounds(requests: readonly RoundRequest[], signal: AbortSignal): Promise<void> {
    try {
      await delay(PREFETCH_DELAY_MS, { signal });
      for (const request of requests) {
        await this.prepareTrials(request, { priority: 'background', signal });
      }
    } catch (error) {
      if (!signal.aborted) console.warn(error);
    }
  }

  /** Resolves null when no enabled voice can be asked the round. Rejects only when signal aborts. */
  async startRound(request: RoundRequest, signal: AbortSignal): Promise<Round | null> {
    const { services, speech } = this.dependencies;
    const trials = await this.prepareTrials(request, { priority: 'foreground', signal });
    throwIfAborted(signal);
    if (!trials) return null;

    this.seed = drawSeed(services.random);
    for (const trial of trials) speech.rotation.markUsed(trial.voiceId);
    return {
      id: generateId(services.random),
      borderId: request.mode === 'mixed' ? null : (request.borderIds[0] ?? null),
      mode: request.mode,
      startedAt: services.clock.getNow().toISOString(),
      trials,
    };
  }

  /** Prepares a trial that failed to play again, in the next eligible voice if there is one. */
  async replaceTrialVoice(trial: Trial, signal: AbortSignal): Promise<Trial> {
    const { storage, speech } = this.dependencies;
    speech.rotation.markUsed(trial.voiceId);
    const voices = selectEligibleVoices(storage.getVoices(), trial.borderId);
    const preparer = new TrialPreparer(this.dependencies, { priority: 'foreground', signal });
    return (await preparer.prepareTrial(trial, speech.rotation.orderVoices(voices))) ?? trial;
  }

  private async prepareTrials(request: RoundRequest, job: SynthesisJob): Promise<Trial[] | null> {
    const { storage, speech } = this.dependencies;
    const random = createSeededRandom(this.seed);
    const preparer = new TrialPreparer(this.dependencies, job);
    const candidates = speech.rotation.orderVoices(
      storage
        .getVoices()
        .filter((voice) => request.borderIds.some((id) => canVoiceSpeakBorder(voice, id))),
    );
    const voices = candidates.filter((voice) => voice.isEnabled);
    const pairs = await this.selectPairs(request, voices, random);

    const choice = await chooseVoice(voices, pairs, preparer);
    if (!choice) {
      // Checking the disabled voices excludes those that merge the border too, so that the screen
      // offers one that passes.
      const disabledVoices = candidates.filter((voice) => !voice.isEnabled);
      await chooseVoice(disabledVoices, pairs, preparer);
      return null;
    }

    const drafts = generateTrials({
      pairs: choice.passingPairs,
      mode: request.mode,
      eligibleVoiceCount: voices.length,
      catalog,
      progress: storage.getProgress(),
      random,
    });
    const isPerWord = storage.getSettings().rotation === 'word';
    const trials: Trial[] = [];
    for (const draft of drafts) {
      const firstIndex = voices.indexOf(choice.voice) + (isPerWord ? draft.trialIndex : 0);
      const trial = await preparer.prepareTrial(draft, rotateVoices(voices, firstIndex));
      // A pair that failed to render above has now proved to be merged. Its verdict is cached, so
      // the second pass leaves it out.
      if (!trial) return this.prepareTrials(request, job);
      trials.push(trial);
    }
    return trials;
  }

  private async selectPairs(
    request: RoundRequest,
    voices: readonly Voice[],
    random: RandomSource,
  ): Promise<WordPair[]> {
    const { storage, speech } = this.dependencies;
    const verdictsOfVoices = await Promise.all(
      voices.map((voice) => speech.verdictCache.loadVerdicts(voice.id)),
    );
    return selectRoundPairs({
      request,
      catalog,
      progress: storage.getProgress(),
      random,
      isKnownMerged: (pair) => verdictsOfVoices.every((verdicts) => verdicts[pair.id] === false),
    });
  }
}

/** Returns the first voice that passes all pairs, or else the one that passes most, from three. */
async function chooseVoice(
  voices: readonly Voice[],
  pairs: readonly WordPair[],
  preparer: TrialPreparer,
): Promise<VoiceChoice | null> {
  let bestChoice: VoiceChoice | null = null;
  for (const voice of voices) {
    const passingPairs: WordPair[] = [];
    for (const pair of pairs) {
      if ((await preparer.checkPair(voice, pair)) !== 'merged') passingPairs.push(pair);
    }
    if (passingPairs.length === pairs.length) return { voice, passingPairs };

    const requiredCount = bestChoice ? bestChoice.passingPairs.length + 1 : MIN_PASSING_PAIR_COUNT;
    if (passingPairs.length >= requiredCount) bestChoice = { voice, passingPairs };
  }
  return bestChoice;
}

function rotateVoices(voices: readonly Voice[], firstIndex: number): Voice[] {
  const offset = firstIndex % voices.length;
  return [...voices.slice(offset), ...voices.slice(0, offset)];
}
