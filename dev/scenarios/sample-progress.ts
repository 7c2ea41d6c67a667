import { catalog } from '../../src/content/catalog';
import { getOppositeSide } from '../../src/domain/border';
import type { CompletedRound, Round } from '../../src/domain/round';
import { createSampleRound } from '../../test/fakes/sample-history';

/** The date of FakeClock. */
export const TODAY = '2026-03-10';
export const SHIP_SHEEP = 'kit-fleece';

const MINUTE_MS = 60_000;

type RoundOptions = Omit<Parameters<typeof createSampleRound>[0], 'correctCount'>;

/** Returns one round for each correct count of each border, finished in order during TODAY. */
export function createRounds(correctCounts: Record<string, readonly number[]>): CompletedRound[] {
  const startMs = Date.parse(`${TODAY}T08:00:00.000Z`);
  return Object.entries(correctCounts)
    .flatMap(([borderId, counts]) => counts.map((correctCount) => ({ borderId, correctCount })))
    .map((options, index) =>
      createSampleRound({
        ...options,
        finishedAt: new Date(startMs + index * MINUTE_MS).toISOString(),
      }),
    );
}

export function createMixedScoreRounds(): CompletedRound[] {
  return createRounds({
    'dress-trap': [6, 8, 9, 8, 8],
    'strut-trap': [5, 7, 6, 8],
    'strut-lot': [5, 4, 5, 5],
    'foot-goose': [5, 7],
    'dress-face': [8, 9, 10],
    'kit-dress': [6, 7, 9, 9],
    'lot-goat': [7, 9],
    [SHIP_SHEEP]: [4, 5, 4, 6],
  });
}

export function createHighScoreRounds(): CompletedRound[] {
  return createRounds(
    Object.fromEntries(catalog.borders.map(({ id }, index) => [id, [8 + (index % 3), 9]])),
  );
}

/** Returns a round with answeredCount answers, of which the third is wrong. Even targets are A. */
export function createActiveRound(answeredCount: number, options: RoundOptions): Round {
  const { id, borderId, mode, startedAt, trials } = createSampleRound({
    ...options,
    correctCount: 0,
  });
  return {
    id,
    borderId,
    mode,
    startedAt,
    trials: trials.map((trial, index) => {
      const liveTrial = { ...trial, isLiveSpeech: true };
      if (index >= answeredCount) return { ...liveTrial, answer: null, answeredAt: null };
      return { ...liveTrial, answer: index === 2 ? getOppositeSide(trial.target) : trial.target };
    }),
  };
}
