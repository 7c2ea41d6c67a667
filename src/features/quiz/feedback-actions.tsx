import { useLingui } from '@lingui/react/macro';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactNode } from 'react';

import { findComparableTrial } from '../../domain/round-state';
import type { RoundState } from '../../domain/round-state';
import { getTargetText } from '../../domain/trial-words';
import { useAccessibilityState } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/stack';
import { useQuizMetrics } from './use-quiz-metrics';

interface FeedbackActionsProps {
  readonly state: RoundState;
  readonly onCompare: () => void;
  readonly onAdvance: () => void;
}

/** Compare and Next, in a slot that keeps its height while it is empty. */
export function FeedbackActions({ state, onCompare, onAdvance }: FeedbackActionsProps): ReactNode {
  const { t } = useLingui();
  const { isScreenReaderEnabled } = useAccessibilityState();
  const { actionHeight, maxScale } = useQuizMetrics();
  const comparableTrial = findComparableTrial(state);
  const isFeedback = state.phase === 'feedback';
  const hasAdvanceButton = state.isComparing || (isFeedback && isScreenReaderEnabled);
  const word = comparableTrial ? getTargetText(comparableTrial) : '';

  return (
    <Row gap="sm" align="stretch" style={{ height: actionHeight }}>
      {comparableTrial && (
        <Column isFlexible>
          <Button
            icon={hasAdvanceButton ? undefined : Ear}
            label={state.isComparing ? t`Play again` : t`Compare the two`}
            subtitle={isFeedback || state.isComparing ? undefined : t`The last word was “${word}”`}
            isCompact
            maxScale={maxScale}
            onPress={onCompare}
          />
        </Column>
      )}
      {hasAdvanceButton && (
        <Column isFlexible>
          <Button
            variant="filled"
            label={state.isComparing ? t`Continue` : t`Next`}
            isCompact
            maxScale={maxScale}
            onPress={onAdvance}
          />
        </Column>
      )}
    </Row>
  );
}
