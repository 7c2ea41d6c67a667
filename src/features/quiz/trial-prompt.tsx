import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import type { Trial } from '../../domain/round';
import { getTrialPair } from '../../domain/trial-words';
import { formatVoice } from '../../i18n/labels';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TEXT_VARIANTS } from '../../ui/typography';
import { WordText } from '../../ui/word-text';
import { useQuizMetrics } from './use-quiz-metrics';

// A nested text's own line height would change the height of the whole line.
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };

interface TrialPromptProps {
  readonly trial: Trial;
  readonly isAnswerable: boolean;
}

export function TrialPrompt({ trial, isAnswerable }: TrialPromptProps): ReactNode {
  const { i18n, t } = useLingui();
  const { maxScale, promptVariant } = useQuizMetrics();

  if (trial.answer !== null) {
    const targetWord = getTrialPair(trial, catalog).words[trial.target];
    const word = (
      <WordText
        variant={promptVariant === 'title' ? 'word' : 'wordSmall'}
        word={targetWord}
        side={trial.target}
        maxScale={Math.min(maxScale, TEXT_VARIANTS[promptVariant].maxScale)}
        style={INHERITED_LINE_HEIGHT}
      />
    );
    const voice = formatVoice(i18n, { name: trial.voiceName, accent: trial.voiceAccent });
    return (
      <Prompt subtitle={voice}>
        <Trans comment="Names the English word that was played.">It was {word}</Trans>
      </Prompt>
    );
  }
  if (trial.referenceOrder === null) {
    return (
      <Prompt subtitle={t`Tap the speaker to hear it again`}>
        {trial.kind === 'word' ? t`Which word did you hear?` : t`Which sound did you hear?`}
      </Prompt>
    );
  }
  if (!isAnswerable) {
    return <Prompt subtitle={t`X has the vowel of A or of B`}>{t`Listen to A, B and X`}</Prompt>;
  }
  return (
    <Prompt subtitle={t`Tap a letter to hear it again`}>{t`X played. Which did it match?`}</Prompt>
  );
}

function Prompt({ subtitle, children }: { subtitle: string; children: ReactNode }): ReactNode {
  const { maxScale, promptVariant } = useQuizMetrics();
  return (
    <Column gap="xs">
      <Text variant={promptVariant} maxScale={maxScale} isCentered accessibilityRole="header">
        {children}
      </Text>
      <Text color="textMuted" isCentered maxScale={maxScale}>
        {subtitle}
      </Text>
    </Column>
  );
}
