import fc from 'fast-check';

import { generateLearners } from '../../../scripts/learner-simulation/learner';
import { simulateStudy } from '../../../scripts/learner-simulation/study-run';
import { catalog } from '../../../src/content/catalog';
import { canJoinMixedRound, hasNewWordsRound } from '../../../src/domain/pair-selection';
import {
  applyTrainingVisit,
  EMPTY_PROGRESS,
  getBorderProgress,
} from '../../../src/domain/progress';
import { computeBorderScore } from '../../../src/domain/score';
import { planNextStep } from '../../../src/domain/study-plan';
import { canVoiceSpeakBorder } from '../../../src/domain/voice';
import {
  addDays,
  BORDER_IDS,
  createInput,
  createVoiceForBorders,
  NOW,
  playRound,
} from './study-plan-fixtures';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const voicesArbitrary = fc
  .array(fc.subarray(BORDER_IDS, { minLength: 1 }), { minLength: 1, maxLength: 3 })
  .map((lists) => lists.map((ids, index) => createVoiceForBorders(`voice-${index}`, ids)));

/** Follows the plan for one round per entry of correctCounts, and returns the planned rounds. */
function followPlan(voices, correctCounts, now = NOW) {
  let progress = EMPTY_PROGRESS;
  const planStep = () =>
    planNextStep(createInput({ progress, voices, now, hasTakenVoicesStep: true }));
  return correctCounts.map((correctCount) => {
    const firstStep = planStep();
    if (firstStep.kind === 'train') progress = applyTrainingVisit(progress, firstStep.borderId);
    const { request } = planStep();
    const progressBefore = progress;
    progress = playRound(progress, request, correctCount);
    return { request, progressBefore, progressAfter: progress };
  });
}

function assertForEveryRound(assertRound) {
  const property = fc.property(
    voicesArbitrary,
    fc.array(fc.integer({ min: 0, max: 10 }), { minLength: 30, maxLength: 30 }),
    fc.constantFrom(-30, 0, 30),
    (voices, correctCounts, dayOffset) => {
      const rounds = followPlan(voices, correctCounts, addDays(NOW, dayOffset));
      for (const round of rounds) assertRound({ ...round, voices });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function hasScoredBorder(progress) {
  return Object.values(progress.borders).some(
    (border) => computeBorderScore(border.recentAnswers) !== null,
  );
}

describe('planNextStep with any voices and answers', () => {
  it('plans only rounds that one voice can speak entirely', () => {
    assertForEveryRound(({ request, voices }) => {
      const canSpeakRound = (voice) =>
        request.borderIds.every((id) => canVoiceSpeakBorder(voice, id));
      expect(voices.some(canSpeakRound)).toBe(true);
    });
  });

  it('plans only requests that are valid for their mode', () => {
    assertForEveryRound(({ request: { mode, borderIds }, progressBefore }) => {
      const isValidByMode = {
        AB: true,
        ABX: getBorderProgress(progressBefore, borderIds[0]).isAbxUnlocked,
        newWords: hasNewWordsRound(catalog, borderIds[0]),
        mixed:
          new Set(borderIds).size >= 2 && borderIds.every((id) => canJoinMixedRound(catalog, id)),
      };
      expect(isValidByMode[mode]).toBe(true);
    });
  });

  it('plans five border ids for a mixed round, and one for any other', () => {
    assertForEveryRound(({ request: { mode, borderIds } }) => {
      expect(borderIds).toHaveLength(mode === 'mixed' ? 5 : 1);
    });
  });

  it('gives a first score within four rounds', () => {
    assertForEveryRound(({ progressAfter }) => {
      expect(hasScoredBorder(progressAfter) || progressAfter.finishedRoundCount < 4).toBe(true);
    });
  });
});

describe.each([0, 1, 5, 12, 21])('planNextStep for learners with %i weak borders', (count) => {
  const learners = generateLearners({ weakBorderCount: count, learningRate: 0 }, 10, 2);
  const runs = learners.map((learner) =>
    simulateStudy(learner, planNextStep, 200).map((record) => record.result),
  );

  it('drops no border in the long run', () => {
    for (const rounds of runs) {
      const trials = rounds.slice(-4 * BORDER_IDS.length).flatMap((round) => round.trials);
      expect(new Set(trials.map((trial) => trial.borderId))).toEqual(new Set(BORDER_IDS));
    }
  });

  it('never gives one border five rounds in a row', () => {
    for (const rounds of runs) {
      const sequence = rounds.map((round) => round.borderId ?? round.id).join(' ');
      expect(sequence).not.toMatch(/(?:^| )(\S+)(?: \1){4}(?: |$)/);
    }
  });
});

describe('planNextStep for a learner who improves', () => {
  it('turns the whole map green within 100 rounds', () => {
    const [learner] = generateLearners({ weakBorderCount: 5, learningRate: 0.005 }, 1, 2);
    const { progress } = simulateStudy(learner, planNextStep, 100).at(-1).input;
    const scores = BORDER_IDS.map((id) =>
      computeBorderScore(getBorderProgress(progress, id).recentAnswers),
    );
    expect(Math.min(...scores)).toBeGreaterThan(70);
  });
});
