import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentProps, ReactNode } from 'react';

import type { RoundState } from '../../domain/round-state';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { useMissingVoiceHelp } from '../../ui/no-voice-notice';
import { Screen } from '../../ui/screen';
import { QuizTopBar } from './quiz-top-bar';

interface QuizMessageProps extends ComponentProps<typeof Message> {
  readonly state?: RoundState;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

function QuizMessage({ state, action, ...message }: QuizMessageProps): ReactNode {
  return (
    <Screen bar="none" footer={action && <Button variant="filled" {...action} />}>
      <QuizTopBar state={state} />
      <Message {...message} />
    </Screen>
  );
}

export function PreparingView(): ReactNode {
  const { t } = useLingui();
  return <QuizMessage icon="spinner" title={t`Preparing your round…`} />;
}

export function BlockedView({ borderIds }: { readonly borderIds: readonly string[] }): ReactNode {
  return <QuizMessage icon={VolumeX} {...useMissingVoiceHelp(borderIds)} />;
}

export function ExpiredView(): ReactNode {
  const { t } = useLingui();
  return (
    <QuizMessage
      icon={Clock}
      title={t`This round timed out`}
      body={t`It started more than 30 minutes ago, so it doesn’t count toward your score.`}
      action={{ label: t`Back to map`, onPress: () => router.dismissTo('/') }}
    />
  );
}

interface HeldViewProps {
  readonly state: RoundState;
  readonly onResume: () => void;
}

export function PausedView({ state, onResume }: HeldViewProps): ReactNode {
  const { t } = useLingui();
  return (
    <QuizMessage
      state={state}
      icon={Pause}
      title={t`Paused`}
      body={t`Your answers so far are kept.`}
      action={{
        label: t({ message: 'Resume', comment: 'Continue the round.' }),
        onPress: onResume,
      }}
    />
  );
}

export function AudioFailedView({ state, onResume }: HeldViewProps): ReactNode {
  const { t } = useLingui();
  return (
    <QuizMessage
      state={state}
      icon={VolumeX}
      title={t`That word didn’t play`}
      body={t`Your phone’s voice didn’t respond. This doesn’t count against you.`}
      action={{ label: t`Try again`, onPress: onResume }}
    />
  );
}
