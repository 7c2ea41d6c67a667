import {
  createRoundState,
  findComparableTrial,
  getCurrentTrial,
  reduceRoundState,
} from '../../../src/domain/round-state';
import { createSampleRound } from '../../fakes/sample-history';

// The target of the sample round's first trial is A, and that of its second is B.
const START = { type: 'targetStarted' };
const ANSWER_A = { type: 'answered', answer: 'A', answeredAt: '2026-03-10T12:00:00.000Z' };
const ANSWER_B = { ...ANSWER_A, answer: 'B' };
const ADVANCE = { type: 'advanced' };

function createState(answerCount = 0) {
  const round = createSampleRound({ borderId: 'kit-fleece', correctCount: 10 });
  const trials = round.trials.map((trial, index) =>
    index < answerCount ? trial : { ...trial, answer: null },
  );
  return createRoundState({ ...round, trials });
}

function reduceEvents(...events) {
  return events.reduce(reduceRoundState, createState());
}

it('resumes a stored round at its first unanswered trial', () => {
  expect(createState(4).trialIndex).toBe(4);
});

it('returns the same state when a round that has just started resumes', () => {
  const state = createState();
  expect(reduceRoundState(state, { type: 'resumed' })).toBe(state);
});

it('ignores an answer before the target starts', () => {
  expect(getCurrentTrial(reduceEvents(ANSWER_A)).answer).toBeNull();
});

it('keeps the first of two answers', () => {
  expect(getCurrentTrial(reduceEvents(START, ANSWER_A, ANSWER_B)).answer).toBe('A');
});

it('does not advance past an unanswered trial', () => {
  expect(reduceEvents(START, ADVANCE)).toMatchObject({ trialIndex: 0, phase: 'answering' });
});

it('advances from the feedback to the next trial', () => {
  expect(reduceEvents(START, ANSWER_A, ADVANCE)).toMatchObject({
    trialIndex: 1,
    phase: 'listening',
  });
});

it('does not advance past the last trial', () => {
  expect([START, ANSWER_A, ADVANCE].reduce(reduceRoundState, createState(9)).trialIndex).toBe(9);
});

it.each(['paused', 'playbackFailed'])('ignores an answer after the event %s', (type) => {
  expect(getCurrentTrial(reduceEvents(START, { type }, ANSWER_A)).answer).toBeNull();
});

it('ignores a late start while paused', () => {
  expect(reduceEvents({ type: 'paused' }, START).phase).toBe('listening');
});

it('keeps the feedback through a pause', () => {
  const state = reduceEvents(START, ANSWER_A, { type: 'paused' }, { type: 'resumed' });
  expect(state.phase).toBe('feedback');
});

it('does not replace an answered trial', () => {
  const replacement = { type: 'trialReplaced', trial: getCurrentTrial(createState()) };
  expect(getCurrentTrial(reduceEvents(START, ANSWER_A, replacement)).answer).toBe('A');
});

describe('the comparison', () => {
  const COMPARE = { type: 'comparisonStarted' };

  it('does not start after a correct answer', () => {
    expect(reduceEvents(START, ANSWER_A, COMPARE).isComparing).toBe(false);
  });

  it('stays available during the next trial', () => {
    expect(findComparableTrial(reduceEvents(START, ANSWER_B, ADVANCE, START)).trialIndex).toBe(0);
  });

  it('is withdrawn by the next correct answer', () => {
    const state = reduceEvents(START, ANSWER_B, ADVANCE, START, ANSWER_B);
    expect(findComparableTrial(state)).toBeUndefined();
  });

  it('ends when the trial that it holds resumes', () => {
    const state = reduceEvents(START, ANSWER_B, ADVANCE, COMPARE, { type: 'resumed' });
    expect(state.isComparing).toBe(false);
  });

  it('makes the trial that it holds play again', () => {
    expect(reduceEvents(START, ANSWER_B, ADVANCE, START, COMPARE).phase).toBe('listening');
  });
});
