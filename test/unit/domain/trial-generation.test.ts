import { countBy } from 'es-toolkit';
import fc from 'fast-check';

import { catalog } from '../../../src/content/catalog';
import { getOppositeSide } from '../../../src/domain/border';
import { getCorePairs } from '../../../src/domain/pair-selection';
import { EMPTY_PROGRESS } from '../../../src/domain/progress';
import { createSeededRandom } from '../../../src/domain/random';
import { generateTrials } from '../../../src/domain/trial-generation';
import { getChoiceOrder } from '../../../src/domain/trial-words';

const CORE_PAIRS = getCorePairs(catalog, 'kit-fleece');
const FURTHER_PAIRS = catalog.getPairs('kit-fleece').slice(5, 10);

function generateRounds(roundCount, overrides = {}, seed = 1) {
  const input = {
    pairs: CORE_PAIRS,
    mode: 'AB',
    eligibleVoiceCount: 3,
    catalog,
    progress: EMPTY_PROGRESS,
    random: createSeededRandom(seed),
    ...overrides,
  };
  return Array.from({ length: roundCount }, () => generateTrials(input));
}

function countTrialsByPair(trials) {
  return Object.values(countBy(trials, (trial) => trial.pairId)).sort();
}

function computeShare(items, predicate) {
  return items.filter(predicate).length / items.length;
}

it('asks each of five pairs twice', () => {
  expect(countTrialsByPair(generateRounds(1)[0])).toEqual([2, 2, 2, 2, 2]);
});

it('repeats three pairs evenly to fill ten trials', () => {
  const [trials] = generateRounds(1, { pairs: CORE_PAIRS.slice(0, 3) });
  expect(countTrialsByPair(trials)).toEqual([3, 3, 4]);
});

it('asks for the sound on a border without minimal pairs', () => {
  const [trials] = generateRounds(1, { pairs: getCorePairs(catalog, 'foot-goose') });
  expect(new Set(trials.map((trial) => trial.kind))).toEqual(new Set(['sound']));
});

it('plays the ABX references in both orders equally often', () => {
  const trials = generateRounds(300, { mode: 'ABX' }).flat();
  expect(computeShare(trials, (trial) => trial.referenceOrder === 'AB')).toBeCloseTo(0.5, 1);
});

it.each([1, 3])('gives X another pitch than the references: eligibleVoiceCount=%i', (count) => {
  const trials = generateRounds(20, { mode: 'ABX', eligibleVoiceCount: count }).flat();
  expect(trials.filter((trial) => trial.pitch === trial.referencePitch)).toEqual([]);
});

describe('pitch', () => {
  it('is natural with three eligible voices', () => {
    const trials = generateRounds(20).flat();
    expect(new Set(trials.map((trial) => trial.pitch))).toEqual(new Set([1]));
  });

  it.each([0.9, 1, 1.1])('says nothing about the target with two voices: pitch=%p', (pitch) => {
    const trials = generateRounds(600, { eligibleVoiceCount: 2 }).flat();
    const pitchTrials = trials.filter((trial) => trial.pitch === pitch);
    expect(computeShare(pitchTrials, (trial) => trial.target === 'A')).toBeCloseTo(0.5, 1);
  });
});

describe('isFirstHearing', () => {
  it('marks only the first trial of each unheard further pair', () => {
    const [trials] = generateRounds(1, { pairs: FURTHER_PAIRS });
    const firstTrials = FURTHER_PAIRS.map(({ id }) => trials.find((trial) => trial.pairId === id));
    expect(new Set(trials.filter((trial) => trial.isFirstHearing))).toEqual(new Set(firstTrials));
  });

  it('is false for a pair that was heard in an earlier round', () => {
    const pairs = Object.fromEntries(
      FURTHER_PAIRS.map(({ id }) => [id, { lastSequenceNumber: 1 }]),
    );
    const progress = { ...EMPTY_PROGRESS, pairs };
    const [trials] = generateRounds(1, { pairs: FURTHER_PAIRS, progress });
    expect(trials.filter((trial) => trial.isFirstHearing)).toEqual([]);
  });

  it('is false for a core pair, which Train shows', () => {
    expect(generateRounds(1)[0].filter((trial) => trial.isFirstHearing)).toEqual([]);
  });
});

describe.each(['AB', 'ABX'])('a learner who only remembers earlier answers in %s', (mode) => {
  const findSamePair = (trial, earlierTrials) =>
    earlierTrials.findLast(({ pairId }) => pairId === trial.pairId);
  const getCorrectIndex = (trial) => getChoiceOrder(trial).indexOf(trial.target);

  // Each strategy sees the earlier trials of the round, and returns a side or undefined.
  const strategies = {
    'the other word of the pair': (trial, earlierTrials) => {
      const earlierTrial = findSamePair(trial, earlierTrials);
      return earlierTrial && getOppositeSide(earlierTrial.target);
    },
    'the same word of the pair': (trial, earlierTrials) =>
      findSamePair(trial, earlierTrials)?.target,
    'the side that came up less': (_, earlierTrials) =>
      computeShare(earlierTrials, ({ target }) => target === 'A') > 0.5 ? 'B' : 'A',
    'the other button than last time': (trial, earlierTrials) =>
      earlierTrials.length > 0
        ? getChoiceOrder(trial)[1 - getCorrectIndex(earlierTrials.at(-1))]
        : undefined,
  };

  it.each(Object.keys(strategies))('scores 50 %% by choosing %s', (strategyName) => {
    const property = fc.property(fc.nat(), (seed) => {
      const outcomes = generateRounds(300, { mode }, seed).flatMap((trials) =>
        trials.map((trial, index) => {
          const answer = strategies[strategyName](trial, trials.slice(0, index));
          return (answer ?? getChoiceOrder(trial)[0]) === trial.target;
        }),
      );
      // The tolerance of 0.05 is over five standard errors of 3,000 trials.
      expect(computeShare(outcomes, Boolean)).toBeCloseTo(0.5, 1);
    });
    fc.assert(property, { seed: 42, numRuns: 8 });
  });
});
