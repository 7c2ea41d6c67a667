import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import type { Trial } from '../../domain/round';
import { getTrialPair } from '../../domain/trial-words';
import { formatVoice } from '../../i18n/labels';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WordText } from '../../ui/word-text';

interface TrialPromptProps {
  readonly trial: Trial;
  readonly isAnswerable: boolean;
}

export function TrialPrompt({ trial, isAnswerable }: TrialPromptProps): ReactNode {
  const { i18n, t } = useLingui();

  if (trial.answer !== null) {
    const targetWord = getTrialPair(trial, catalog).words[trial.target];
    const word = <WordText word={targetWord} side={trial.target} maxScale={1.3} />;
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
  return (
    <Column gap="xs" style={{ paddingTop: SPACING.xs }}>
      <Text variant="title" isCentered accessibilityRole="header">
        {children}
      </Text>
      <Text color="textMuted" isCentered maxScale={1.5}>
        {subtitle}
      </Text>
    </Column>
  );
}
