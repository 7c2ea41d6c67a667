import { catalog } from '../../src/content/catalog';
import type { PlanInput } from '../../src/domain/border-step';
import { applyRound, applyTrainingVisit, EMPTY_PROGRESS } from '../../src/domain/progress';
import { createSeededRandom } from '../../src/domain/random';
import type { RoundResult } from '../../src/domain/round';
import type { StudyStep } from '../../src/domain/study-plan';
import type { Voice } from '../../src/domain/voice';
import { createCompletedRound } from './completed-round';
import { computeAccuracy } from './learner';
import type { Learner } from './learner';

const START_TIME_MS = Date.parse('2026-01-01T08:00:00Z');
const ROUND_INTERVAL_MS = 12 * 60 * 60 * 1000;
/** More steps than this without a round mean that the policy is in an infinite loop. */
const MAX_STEPS_BETWEEN_ROUNDS = 3;

export const US_VOICE: Voice = {
  id: 'us-voice',
  talkerId: 'us-voice',
  name: 'US voice',
  language: 'en-US',
  accent: 'US',
  quality: 'Default',
  isEnabled: true,
  isAvailable: true,
  excludedBorderIds: [],
  mergedBorderIds: [],
};

export type StudyPolicy = (input: PlanInput) => StudyStep | null;

export interface RoundRecord {
  readonly result: RoundResult;
  /** The planner's input after the round. */
  readonly input: PlanInput;
}

/** The baseline policy: one AB round on each border, in the order of the map. */
export function planMapOrderStep({ progress }: PlanInput): StudyStep | null {
  const border = catalog.borders[progress.finishedRoundCount % catalog.borders.length];
  if (!border) return null;
  return { kind: 'round', request: { mode: 'AB', borderIds: [border.id] }, reason: 'firstScore' };
}

/** Lets learner follow every step of policy, as the app would record it, for roundCount rounds. */
export function simulateStudy(
  learner: Learner,
  policy: StudyPolicy,
  roundCount: number,
): RoundRecord[] {
  const random = createSeededRandom(learner.seed);
  const trialCounts = new Map<string, number>();
  const isAnswerCorrect = (borderId: string): boolean => {
    const trialCount = trialCounts.get(borderId) ?? 0;
    trialCounts.set(borderId, trialCount + 1);
    return random() < computeAccuracy(learner, borderId, trialCount);
  };
  const records: RoundRecord[] = [];
  let stepsSinceRound = 0;
  let input: PlanInput = {
    catalog,
    progress: EMPTY_PROGRESS,
    voices: [US_VOICE],
    languageTag: learner.languageTag,
    now: new Date(START_TIME_MS),
    hasTakenVoicesStep: false,
  };

  while (records.length < roundCount) {
    const step = policy(input);
    if (!step || ++stepsSinceRound > MAX_STEPS_BETWEEN_ROUNDS) {
      throw new Error(`No round was planned: seed=${learner.seed}, step=${JSON.stringify(step)}`);
    }
    if (step.kind === 'voices') {
      input = { ...input, hasTakenVoicesStep: true };
    } else if (step.kind === 'train') {
      input = { ...input, progress: applyTrainingVisit(input.progress, step.borderId) };
    } else {
      const round = createCompletedRound({
        ...input,
        request: step.request,
        voice: US_VOICE,
        random,
        isAnswerCorrect,
      });
      const { progress, result } = applyRound(input.progress, round);
      input = { ...input, progress, now: new Date(input.now.getTime() + ROUND_INTERVAL_MS) };
      records.push({ result, input });
      stepsSinceRound = 0;
    }
  }
  return records;
}
