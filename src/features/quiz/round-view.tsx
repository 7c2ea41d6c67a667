import { memo } from 'react';
import type { ReactNode } from 'react';

import type { Round } from '../../domain/round';
import { findComparableTrial, getCurrentTrial } from '../../domain/round-state';
import type { RoundState } from '../../domain/round-state';
import type { RoundRunner } from '../../round/round-runner';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { AnswerButtons } from './answer-buttons';
import { FeedbackActions } from './feedback-actions';
import { AudioFailedView, ExpiredView, PausedView } from './quiz-messages';
import { QuizTopBar } from './quiz-top-bar';
import { TrialPrompt } from './trial-prompt';
import { TrialStage } from './trial-stage';
import { useQuizMetrics } from './use-quiz-metrics';
import { useRoundRunner } from './use-round-runner';

export function RoundView({ round }: { readonly round: Round }): ReactNode {
  const { runner, state, hasExpired } = useRoundRunner(round);
  const resumeRound = (): void => runner.resume();

  if (hasExpired) return <ExpiredView />;
  if (state.isPaused) return <PausedView state={state} onResume={resumeRound} />;
  if (state.phase === 'audioFailed')
    return <AudioFailedView state={state} onResume={resumeRound} />;
  return <TrialView runner={runner} state={state} />;
}

interface TrialViewProps {
  readonly runner: RoundRunner;
  readonly state: RoundState;
}

/** Memoized, because the navigator renders RoundView again while the round starts. */
const TrialView = memo(function TrialView({ runner, state }: TrialViewProps): ReactNode {
  const { stageSize, stageMarginTop, stageMarginBottom } = useQuizMetrics();
  const comparableTrial = findComparableTrial(state);
  const trial = state.isComparing && comparableTrial ? comparableTrial : getCurrentTrial(state);
  const isAnswerable = state.phase === 'answering';

  return (
    <Screen
      bar="none"
      isFooterAlwaysPinned
      footer={
        <>
          <AnswerButtons
            trial={trial}
            isEnabled={isAnswerable}
            onAnswer={(side) => runner.submitAnswer(side)}
          />
          <FeedbackActions
            state={state}
            onCompare={() => runner.compare()}
            onAdvance={() => runner.advance()}
          />
        </>
      }
    >
      <QuizTopBar state={state} />
      <Column
        align="center"
        style={{ height: stageSize, marginTop: stageMarginTop, marginBottom: stageMarginBottom }}
      >
        <TrialStage
          trial={trial}
          size={stageSize}
          isReplayable={isAnswerable}
          onReplay={(key) => runner.replay(key)}
        />
      </Column>
      <TrialPrompt trial={trial} isAnswerable={isAnswerable} />
    </Screen>
  );
});
