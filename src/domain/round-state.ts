import type { Side } from './border';
import { isTrialCorrect } from './round';
import type { Round, Trial } from './round';

/** "listening" lasts until the target starts to play, and accepts no answer. */
type TrialPhase = 'listening' | 'answering' | 'feedback' | 'audioFailed';

export interface RoundState {
  readonly round: Round;
  readonly trialIndex: number;
  readonly phase: TrialPhase;
  readonly isPaused: boolean;
  readonly isComparing: boolean;
}

export type RoundEvent =
  | { readonly type: 'targetStarted' }
  | { readonly type: 'answered'; readonly answer: Side; readonly answeredAt: string }
  | { readonly type: 'advanced' }
  | { readonly type: 'trialReplaced'; readonly trial: Trial }
  | { readonly type: 'playbackFailed' }
  | { readonly type: 'paused' }
  | { readonly type: 'comparisonStarted' }
  | { readonly type: 'resumed' };

/** Starts at the first unanswered trial, so it also resumes a stored round. */
export function createRoundState(round: Round): RoundState {
  const trialIndex = round.trials.findIndex((trial) => trial.answer === null);
  return { round, trialIndex, phase: 'listening', isPaused: false, isComparing: false };
}

/** Returns the same object when the event is not valid in state, or changes nothing. */
export function reduceRoundState(state: RoundState, event: RoundEvent): RoundState {
  switch (event.type) {
    case 'targetStarted':
      return isPlayingQuestion(state) ? { ...state, phase: 'answering' } : state;
    case 'answered': {
      if (state.phase !== 'answering') return state;
      const { answer, answeredAt } = event;
      return replaceTrial(state, { ...getCurrentTrial(state), answer, answeredAt }, 'feedback');
    }
    case 'advanced':
      return state.phase === 'feedback' && !isLastTrial(state)
        ? createRoundState(state.round)
        : state;
    case 'trialReplaced':
      return state.phase === 'feedback' ? state : replaceTrial(state, event.trial, 'listening');
    case 'playbackFailed':
      return state.phase === 'feedback' ? state : { ...state, phase: 'audioFailed' };
    case 'paused':
      return { ...requireReplay(state), isPaused: true, isComparing: false };
    case 'comparisonStarted':
      return findComparableTrial(state) && !state.isPaused
        ? { ...requireReplay(state), isComparing: true }
        : state;
    case 'resumed':
      return isPlayingQuestion(state)
        ? state
        : { ...requireReplay(state), isPaused: false, isComparing: false };
  }
}

export function getCurrentTrial({ round, trialIndex }: RoundState): Trial {
  const trial = round.trials[trialIndex];
  if (!trial) throw new RangeError(`Round has no trial: id=${round.id}, trialIndex=${trialIndex}`);
  return trial;
}

export function isLastTrial(state: RoundState): boolean {
  return state.trialIndex === state.round.trials.length - 1;
}

/** Returns the trial of the latest answer if that answer was wrong. */
export function findComparableTrial(state: RoundState): Trial | undefined {
  const answeredIndex = state.phase === 'feedback' ? state.trialIndex : state.trialIndex - 1;
  const trial = state.round.trials[answeredIndex];
  return trial && !isTrialCorrect(trial) ? trial : undefined;
}

function isPlayingQuestion({ phase, isPaused, isComparing }: RoundState): boolean {
  return phase === 'listening' && !isPaused && !isComparing;
}

/** An unanswered trial that was interrupted must play again before it accepts an answer. */
function requireReplay(state: RoundState): RoundState {
  return state.phase === 'feedback' ? state : { ...state, phase: 'listening' };
}

function replaceTrial(state: RoundState, replacement: Trial, phase: TrialPhase): RoundState {
  const trials = state.round.trials.map((trial, index) =>
    index === state.trialIndex ? replacement : trial,
  );
  return { ...state, round: { ...state.round, trials }, phase };
}
