import {
  BLOCK_MS,
  type BlockRange,
  convertDbToPowerRatio,
  type Envelope,
  findBlockRange,
  getPowerBelowMax,
} from './envelope';

/** Any sound within this range of the loudest block is speech. */
const CLEAR_RANGE_DB = 36;
/** An initial /f/ or /h/ can be this quiet. It counts when it is sustained and above the noise. */
const SOFT_RANGE_DB = 41;
const MIN_SOFT_MS = 40;
const NOISE_MARGIN_DB = 10;
const NOISE_PERCENTILE = 0.1;
/** Wider than the onset range, because a long tail delays nothing and a final /t/ can be faint. */
const TAIL_RANGE_DB = 55;
const MIN_WORD_MS = 80;

/** Returns the blocks that hold the word. Throws when they hold too little speech to be one. */
export function findWordBlocks(envelope: Envelope): BlockRange {
  const { powers } = envelope;
  const clearPower = getPowerBelowMax(envelope, CLEAR_RANGE_DB);
  // A count instead of a span, so that two distant clicks are not a word.
  const speechMs = powers.filter((power) => power > clearPower).length * BLOCK_MS;
  if (speechMs < MIN_WORD_MS) {
    throw new Error(`Word is too short: durationMs=${speechMs}, minimum=${MIN_WORD_MS}`);
  }

  const softPower = Math.max(
    getPowerBelowMax(envelope, SOFT_RANGE_DB),
    estimateNoisePower(powers) * convertDbToPowerRatio(NOISE_MARGIN_DB),
  );
  const isSoftOnset = (blockIndex: number): boolean =>
    powers
      .slice(blockIndex, blockIndex + MIN_SOFT_MS / BLOCK_MS)
      .every((power) => power > softPower);
  return {
    start: powers.findIndex((power, blockIndex) => power > clearPower || isSoftOnset(blockIndex)),
    end: findBlockRange(envelope, TAIL_RANGE_DB).end,
  };
}

/** A voice that is built from recordings has background noise before and after the word. */
function estimateNoisePower(powers: readonly number[]): number {
  const sortedPowers = Float64Array.from(powers).sort();
  return sortedPowers[Math.floor(powers.length * NOISE_PERCENTILE)] ?? 0;
}
