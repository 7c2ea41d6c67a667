import { catalog } from '../../src/content/catalog';
import { createSeededRandom, drawItem } from '../../src/domain/random';
import { TRIALS_PER_ROUND } from '../../src/domain/round';
import type { CompletedRound } from '../../src/domain/round';
import type { Clock } from '../../src/services/system-services';
import { createSampleRound } from '../../test/fakes/sample-history';

const FIRST_ROUND_TIME_MS = Date.parse('2026-01-01T00:00:00.000Z');
/** A day has six rounds, so that the writer takes snapshots often. */
const ROUND_INTERVAL_MS = 4 * 60 * 60 * 1000;

/** Depends only on sequenceNumber, so the verifier knows what the writer has written. */
export function createScenarioRound(sequenceNumber: number): CompletedRound {
  const random = createSeededRandom(sequenceNumber);
  return createSampleRound({
    id: `round-${sequenceNumber}`,
    borderId: drawItem(catalog.borders, random).id,
    correctCount: Math.round(random() * TRIALS_PER_ROUND),
    finishedAt: new Date(FIRST_ROUND_TIME_MS + sequenceNumber * ROUND_INTERVAL_MS).toISOString(),
  });
}

export function createScenarioClock(getSequenceNumber: () => number): Clock {
  return {
    getNow: () => new Date(createScenarioRound(getSequenceNumber()).finishedAt),
    getLocalDate: () => createScenarioRound(getSequenceNumber()).localDate,
  };
}
