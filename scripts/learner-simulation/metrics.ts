import { meanBy } from 'es-toolkit';

import { rankBorders } from '../../src/domain/border-estimate';
import { TRIALS_PER_ROUND } from '../../src/domain/round';
import type { Learner } from './learner';
import { simulateStudy } from './study-run';
import type { RoundRecord, StudyPolicy } from './study-run';

const PRECISION_ROUND_COUNT = 80 / TRIALS_PER_ROUND;
const TOTAL_ROUND_COUNT = 210 / TRIALS_PER_ROUND;
const WEAKEST_BORDER_COUNT = 3;

export interface Metrics {
  /** The share of the planner's three weakest borders that are weak, after 80 trials. */
  readonly weakBorderPrecision: number;
  /** The share of the first 210 trials that were on weak borders. */
  readonly weakBorderTrialRatio: number;
  /** The mean number of weak borders that have a score after 210 trials. */
  readonly scoredWeakBorderCount: number;
  /** The mean number of borders with any answer after 210 trials. */
  readonly heardBorderCount: number;
  /** The round that gave the first score, for the learner who waited longest. */
  readonly maxFirstScoreRound: number;
}

export function measurePolicy(learners: readonly Learner[], policy: StudyPolicy): Metrics {
  const samples = learners.map((learner) =>
    measureRun(learner, simulateStudy(learner, policy, TOTAL_ROUND_COUNT)),
  );
  return {
    weakBorderPrecision: meanBy(samples, (sample) => sample.weakBorderPrecision),
    weakBorderTrialRatio: meanBy(samples, (sample) => sample.weakBorderTrialRatio),
    scoredWeakBorderCount: meanBy(samples, (sample) => sample.scoredWeakBorderCount),
    heardBorderCount: meanBy(samples, (sample) => sample.heardBorderCount),
    maxFirstScoreRound: Math.max(...samples.map((sample) => sample.maxFirstScoreRound)),
  };
}

function measureRun(learner: Learner, records: readonly RoundRecord[]): Metrics {
  const isWeak = ({ borderId }: { borderId: string }): boolean =>
    learner.weakBorderIds.has(borderId);
  const rankBordersAfter = (roundCount: number): ReturnType<typeof rankBorders> => {
    const record = records[roundCount - 1];
    if (!record) throw new Error(`The run is too short: roundCount=${roundCount}`);
    return rankBorders(record.input);
  };
  const weakestBorders = rankBordersAfter(PRECISION_ROUND_COUNT).slice(0, WEAKEST_BORDER_COUNT);
  const finalBorders = rankBordersAfter(TOTAL_ROUND_COUNT);
  const trials = records.flatMap(({ result }) => result.trials);
  const firstScored = records.find(({ result }) =>
    result.scoreChanges.some((change) => change.scoreAfter !== null),
  );
  return {
    weakBorderPrecision: weakestBorders.filter(isWeak).length / WEAKEST_BORDER_COUNT,
    weakBorderTrialRatio: trials.filter(isWeak).length / trials.length,
    scoredWeakBorderCount: finalBorders.filter((border) => isWeak(border) && border.score !== null)
      .length,
    heardBorderCount: finalBorders.filter((border) => border.recentAnswers.length > 0).length,
    maxFirstScoreRound: firstScored?.result.sequenceNumber ?? Infinity,
  };
}
