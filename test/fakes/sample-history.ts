import { noop } from 'es-toolkit';

import { catalog } from '../../src/content/catalog';
import { getOppositeSide } from '../../src/domain/border';
import type { WordPair } from '../../src/domain/border';
import { getCorePairs, getFurtherPairs, hasNewWordsRound } from '../../src/domain/pair-selection';
import { createSeededRandom, drawItem, generateId } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';
import { PAIRS_PER_ROUND, TRIALS_PER_ROUND } from '../../src/domain/round';
import type { CompletedRound, RoundMode, Trial } from '../../src/domain/round';
import type { AppStorage } from '../../src/storage/storage';

interface SampleRoundOptions {
  /** Ignored when borderIds is given. */
  readonly borderId?: string;
  /** The first correctCount trials are answered correctly. */
  readonly correctCount: number;
  /** localDate is the date part of this timestamp. */
  readonly finishedAt?: string;
  readonly mode?: RoundMode;
  /** The borders of a mixed round, repeated as needed to make five pairs. */
  readonly borderIds?: readonly string[];
  /** Defaults to an id that is unique in this process. */
  readonly id?: string;
  /** In a newWords round, the index of the first pair among the border's further pairs. */
  readonly firstPairIndex?: number;
}

const SAMPLE_VOICE_ID = 'com.apple.voice.compact.en-US.Samantha';
const DEFAULT_FINISHED_AT = '2026-03-10T12:00:00.000Z';
const TRIAL_DURATION_MS = 5000;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_ROUNDS_PER_DAY = 6;
/** A border gets ABX and newWords rounds after this many rounds. */
const BEGINNER_ROUND_COUNT = 6;

let createdRoundCount = 0;

export function createSampleRound(options: SampleRoundOptions): CompletedRound {
  const { correctCount, finishedAt = DEFAULT_FINISHED_AT, firstPairIndex = 0 } = options;
  const { id = `sample-round-${++createdRoundCount}` } = options;
  const { mode = options.borderIds === undefined ? 'AB' : 'mixed' } = options;
  const borderIds = options.borderIds ?? (options.borderId === undefined ? [] : [options.borderId]);
  const startedAtMs = Date.parse(finishedAt) - TRIALS_PER_ROUND * TRIAL_DURATION_MS;

  const trials = Array.from({ length: TRIALS_PER_ROUND }, (_, trialIndex): Trial => {
    const pairIndex = trialIndex % PAIRS_PER_ROUND;
    const borderId = getCyclicItem(borderIds, pairIndex);
    const pairs = getPairPool(borderId, mode);
    const pair = getCyclicItem(pairs, firstPairIndex + pairIndex);
    const target = trialIndex % 2 === 0 ? 'A' : 'B';
    const isAbx = mode === 'ABX';
    return {
      id: `${id}-${trialIndex}`,
      trialIndex,
      borderId,
      pairId: pair.id,
      wordA: pair.words.A.text,
      wordB: pair.words.B.text,
      kind: catalog.getBorder(borderId).hasMinimalPairs ? 'word' : 'sound',
      target,
      isFirstHearing:
        !pair.isCore && trialIndex === pairIndex && firstPairIndex + pairIndex < pairs.length,
      voiceId: SAMPLE_VOICE_ID,
      voiceName: 'Samantha',
      voiceAccent: 'US',
      pitch: 1,
      isLiveSpeech: false,
      referenceOrder: isAbx ? 'AB' : null,
      referenceVoiceId: isAbx ? SAMPLE_VOICE_ID : null,
      referencePitch: isAbx ? 1.1 : null,
      answer: trialIndex < correctCount ? target : getOppositeSide(target),
      answeredAt: new Date(startedAtMs + (trialIndex + 1) * TRIAL_DURATION_MS).toISOString(),
    };
  });

  return {
    id,
    borderId: mode === 'mixed' ? null : getCyclicItem(borderIds, 0),
    mode,
    startedAt: new Date(startedAtMs).toISOString(),
    trials,
    finishedAt,
    localDate: finishedAt.slice(0, 'YYYY-MM-DD'.length),
  };
}

/** Returns the rounds of an improving learner, oldest first. The last is on endDate, "YYYY-MM-DD". */
export function createSampleHistory(
  roundCount: number,
  seed: number,
  endDate: string,
): CompletedRound[] {
  const random = createSeededRandom(seed);
  const learnedBorders = catalog.borders.map(({ id }) => ({
    id,
    roundCount: 0,
    nextPairIndex: 0,
    finalAccuracy: 0.6 + 0.38 * random(),
  }));

  return drawFinishTimes(roundCount, endDate, random).map((finishedAt, roundIndex) => {
    // The learner takes up one more border every third round.
    const startedBorders = learnedBorders.slice(0, 1 + Math.floor(roundIndex / 3));
    const border = drawItem(startedBorders, random);
    const mode = border.roundCount < BEGINNER_ROUND_COUNT ? 'AB' : drawMode(border.id, random);
    const accuracy = border.finalAccuracy - 0.25 * Math.exp(-border.roundCount / 4);
    const answers = Array.from({ length: TRIALS_PER_ROUND }, () => random() < accuracy);
    const round = createSampleRound({
      id: generateId(random),
      mode,
      borderIds: mode === 'mixed' ? [border.id, drawItem(startedBorders, random).id] : [border.id],
      correctCount: answers.filter(Boolean).length,
      finishedAt,
      firstPairIndex: mode === 'newWords' ? border.nextPairIndex : 0,
    });
    border.roundCount += 1;
    if (mode === 'newWords') border.nextPairIndex += PAIRS_PER_ROUND;
    return round;
  });
}

/** Adds rounds in one transaction. With more than 100 rounds in all, timers must be running. */
export async function loadSampleRounds(
  storage: AppStorage,
  rounds: readonly CompletedRound[],
): Promise<void> {
  const backup = { exportedAt: DEFAULT_FINISHED_AT, abxUnlocks: [], trainingVisits: [], rounds };
  await storage.restoreBackup(backup, noop);
}

function drawMode(borderId: string, random: RandomSource): RoundMode {
  const mode = drawItem(['AB', 'ABX', 'newWords', 'newWords', 'mixed'] as const, random);
  return mode === 'newWords' && !hasNewWordsRound(catalog, borderId) ? 'AB' : mode;
}

function drawFinishTimes(roundCount: number, endDate: string, random: RandomSource): string[] {
  const newestFirst: string[] = [];
  let sessionEndMs = Date.parse(`${endDate}T12:00:00.000Z`);
  while (newestFirst.length < roundCount) {
    const dayRoundCount = 1 + Math.floor(random() * MAX_ROUNDS_PER_DAY);
    for (let roundIndex = 0; roundIndex < dayRoundCount; roundIndex += 1) {
      newestFirst.push(new Date(sessionEndMs - roundIndex * 2 * MINUTE_MS).toISOString());
    }
    sessionEndMs -= drawItem([1, 1, 1, 2], random) * DAY_MS;
  }
  return newestFirst.slice(0, roundCount).reverse();
}

function getPairPool(borderId: string, mode: RoundMode): readonly WordPair[] {
  return mode === 'newWords' ? getFurtherPairs(catalog, borderId) : getCorePairs(catalog, borderId);
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`Sample round has no border or pair: index=${index}`);
  return item;
}
