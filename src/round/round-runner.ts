import { delay } from 'es-toolkit';

import type { Side } from '../domain/border';
import { isRoundExpired, isTrialCorrect } from '../domain/round';
import type { Round, Trial } from '../domain/round';
import {
  createRoundState,
  findComparableTrial,
  getCurrentTrial,
  isLastTrial,
  reduceRoundState,
} from '../domain/round-state';
import type { RoundEvent, RoundState } from '../domain/round-state';
import { Observable } from '../services/observable';
import { throwIfAborted } from '../speech/cancellation';
import type { PlaylistEnd } from '../speech/word-player';
import type { RoundServices } from './round-services';
import { createComparisonPlaylist, createQuestionPlaylist } from './trial-playlists';
import type { StimulusKey } from './trial-playlists';

export const FEEDBACK_DURATION_MS = 1200;

type RoundOutcome = 'finished' | 'expired' | 'quit';

export interface RoundFeedback {
  /** Has a screen reader say the question number or the verdict. Resolves once it is silent. */
  readonly announceTrial: (trial: Trial) => Promise<void>;
  readonly reportComparisonFailure: () => void;
}

/** Plays a round: turns the learner's actions into round events, sounds and writes. */
export class RoundRunner {
  readonly state: Observable<RoundState>;
  readonly outcome = new Observable<RoundOutcome | null>(null);
  private stepController = new AbortController();
  private pendingSave: Promise<void> | null = null;

  constructor(
    private readonly dependencies: RoundServices,
    round: Round,
    private readonly feedback: RoundFeedback,
  ) {
    this.state = new Observable(createRoundState(round));
  }

  /** Starts the round, and continues it after a pause or a failure. */
  resume(): void {
    if (this.outcome.getValue() || this.abandonIfExpired()) return;
    this.dispatch({ type: 'resumed' });
    if (this.state.getValue().phase === 'feedback') this.scheduleAdvance();
    else this.runStep((signal) => this.playQuestion(signal));
  }

  pause(): void {
    this.cancelStep();
    this.dispatch({ type: 'paused' });
  }

  /** Plays one stimulus of the current question again. */
  replay(key: StimulusKey): void {
    if (this.state.getValue().phase !== 'answering') return;
    this.runStep((signal) => this.playQuestion(signal, key));
  }

  submitAnswer(answer: Side): void {
    const { services, storage, resultSaver } = this.dependencies;
    if (this.outcome.getValue() || this.abandonIfExpired()) return;
    const answeredAt = services.clock.getNow().toISOString();
    if (!this.dispatch({ type: 'answered', answer, answeredAt })) return;

    const state = this.state.getValue();
    const isCorrect = isTrialCorrect(getCurrentTrial(state));
    services.haptics.signalAnswer(isCorrect);
    if (isLastTrial(state)) {
      const localDate = services.clock.getLocalDate();
      const completedRound = { ...state.round, finishedAt: answeredAt, localDate };
      this.pendingSave = resultSaver.saveRound(completedRound);
    } else {
      // A failure only affects resuming. The final commit writes the whole round and reports it.
      storage.saveActiveRound(state.round).catch(console.warn);
    }

    if (!isCorrect && storage.getSettings().isAutoCompareEnabled) this.compare();
    else this.scheduleAdvance();
  }

  /** Holds the round and plays the latest mistake. A new trial that it held replays afterward. */
  compare(): void {
    const trial = findComparableTrial(this.state.getValue());
    if (!trial || !this.dispatch({ type: 'comparisonStarted' })) return;

    this.runStep(async (signal) => {
      const { speech, storage } = this.dependencies;
      speech.player.stopPlayback();
      await this.feedback.announceTrial(trial);
      throwIfAborted(signal);
      const playlist = createComparisonPlaylist(trial, storage.getSettings().speed);
      const end = await speech.player.playWords(playlist);
      throwIfAborted(signal);
      if (end === 'failed') this.feedback.reportComparisonFailure();
      if (end === 'interrupted') this.pause();
      else if (this.state.getValue().phase !== 'feedback') this.resume();
    });
  }

  /** Leaves the feedback or the comparison for the next question, or for the result. */
  advance(): void {
    const state = this.state.getValue();
    if (state.phase === 'feedback' && this.pendingSave) {
      void this.pendingSave.then(() => this.end('finished'));
    } else if (this.dispatch({ type: 'advanced' }) || state.isComparing) {
      this.resume();
    }
  }

  quit(): void {
    this.end('quit');
    this.dependencies.storage.discardActiveRound().catch(console.warn);
  }

  private end(outcome: RoundOutcome): void {
    this.cancelStep();
    this.outcome.setValue(outcome);
  }

  private abandonIfExpired(): boolean {
    const { services, storage } = this.dependencies;
    const { round } = this.state.getValue();
    if (this.pendingSave || !isRoundExpired(round, services.clock.getNow())) return false;
    storage.abandonActiveRound().catch(console.warn);
    this.end('expired');
    return true;
  }

  /** With a screen reader on, the learner advances with the Next button instead. */
  private scheduleAdvance(): void {
    if (this.dependencies.services.accessibilitySettings.getState().isScreenReaderEnabled) {
      this.cancelStep();
      void this.feedback.announceTrial(getCurrentTrial(this.state.getValue()));
      return;
    }
    this.runStep(async (signal) => {
      await delay(FEEDBACK_DURATION_MS, { signal });
      this.advance();
    });
  }

  /** Plays the question. After a failure it tries the next voice, and then live speech. */
  private async playQuestion(signal: AbortSignal, onlyKey?: StimulusKey): Promise<void> {
    const { roundPreparer, speech } = this.dependencies;
    const getTrial = (): Trial => getCurrentTrial(this.state.getValue());
    speech.player.stopPlayback();
    await this.feedback.announceTrial(getTrial());

    let end = await this.playTrial(getTrial(), signal, onlyKey);
    if (end === 'failed') {
      // Disables the answer buttons while the replacement is prepared.
      this.dispatch({ type: 'trialReplaced', trial: getTrial() });
      end = await this.playReplacement(
        await roundPreparer.replaceTrialVoice(getTrial(), signal),
        signal,
      );
    }
    if (end === 'failed' && !getTrial().isLiveSpeech) {
      end = await this.playReplacement({ ...getTrial(), isLiveSpeech: true }, signal);
    }
    if (end === 'failed') this.dispatch({ type: 'playbackFailed' });
    if (end === 'interrupted') this.pause();
  }

  private playReplacement(trial: Trial, signal: AbortSignal): Promise<PlaylistEnd> {
    throwIfAborted(signal);
    this.dispatch({ type: 'trialReplaced', trial });
    return this.playTrial(trial, signal);
  }

  private async playTrial(
    trial: Trial,
    signal: AbortSignal,
    onlyKey?: StimulusKey,
  ): Promise<PlaylistEnd> {
    const { speech, storage } = this.dependencies;
    const onStart = (): void => void this.dispatch({ type: 'targetStarted' });
    const playlist = createQuestionPlaylist(trial, storage.getSettings().speed)
      .filter((item) => onlyKey === undefined || item.key === onlyKey)
      .map((item) => (item.key === 'target' ? { ...item, onStart } : item));
    throwIfAborted(signal);
    const end = await speech.player.playWords(playlist);
    throwIfAborted(signal);
    return end;
  }

  /** Runs step in place of the current one, so that one timer or playlist is pending at most. */
  private runStep(step: (signal: AbortSignal) => Promise<void>): void {
    this.stepController.abort();
    this.stepController = new AbortController();
    const { signal } = this.stepController;
    step(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      console.warn(error);
      this.dispatch({ type: 'playbackFailed' });
    });
  }

  private cancelStep(): void {
    this.stepController.abort();
    this.dependencies.speech.player.stopPlayback();
  }

  /** Returns false when the event is not valid in the current state. */
  private dispatch(event: RoundEvent): boolean {
    const state = this.state.getValue();
    const nextState = reduceRoundState(state, event);
    this.state.setValue(nextState);
    return nextState !== state;
  }
}
