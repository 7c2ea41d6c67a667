import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Round } from '../../domain/round';
import { findComparableTrial, getCurrentTrial } from '../../domain/round-state';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Screen } from '../../ui/screen';
import { AnswerButtons } from './answer-buttons';
import { FeedbackActions } from './feedback-actions';
import { AudioFailedView, ExpiredView, PausedView } from './quiz-messages';
import { QuizTopBar } from './quiz-top-bar';
import { TrialPrompt } from './trial-prompt';
import { TrialStage } from './trial-stage';
import { useRoundRunner } from './use-round-runner';

const STAGE_SIZE = 216;
const SHORT_STAGE_SIZE = 148;
const PROMPT_HEIGHT = 88;

export function RoundView({ round }: { readonly round: Round }): ReactNode {
  const { runner, state, hasExpired } = useRoundRunner(round);
  const { isShortWindow, isLargeText } = useLayoutMetrics();
  const resume = (): void => runner.resume();

  if (hasExpired) return <ExpiredView />;
  if (state.isPaused) return <PausedView state={state} onResume={resume} />;
  if (state.phase === 'audioFailed') return <AudioFailedView state={state} onResume={resume} />;

  const comparableTrial = findComparableTrial(state);
  const trial = state.isComparing && comparableTrial ? comparableTrial : getCurrentTrial(state);
  const isAnswerable = state.phase === 'answering';
  const stageSize = isShortWindow || isLargeText ? SHORT_STAGE_SIZE : STAGE_SIZE;

  // The stage and the prompt share the free height in a fixed ratio, whatever they show, so that
  // nothing moves between a question and its feedback.
  return (
    <Screen
      bar="none"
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
      <View style={[styles.stage, { minHeight: stageSize }]}>
        <TrialStage
          trial={trial}
          size={stageSize}
          isReplayable={isAnswerable}
          onReplay={(key) => runner.replay(key)}
        />
      </View>
      <View style={[styles.prompt, { minHeight: PROMPT_HEIGHT * (isLargeText ? 1.6 : 1) }]}>
        <TrialPrompt trial={trial} isAnswerable={isAnswerable} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 5, alignItems: 'center', justifyContent: 'flex-end' },
  prompt: { flex: 3 },
});
