import { useLingui } from '@lingui/react/macro';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import type { Border } from '../../domain/border';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { useMissingVoiceHelp } from '../../ui/no-voice-notice';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TrainControls } from './train-controls';
import { useTrain } from './use-train';
import { VoiceChip } from './voice-chip';
import { WordGrid } from './word-grid';

export function TrainScreen({ border }: { readonly border: Border }): ReactNode {
  const { t } = useLingui();
  const train = useTrain(border);
  const { voice } = train;

  if (!voice) return <NoVoiceView borderId={border.id} />;
  return (
    <Screen bar="header" footer={<TrainControls train={train} />}>
      <VoiceChip voice={voice} onPress={train.switchVoice} />
      {train.hasSpeechError && (
        <Notice
          variant="alert"
          icon={VolumeX}
          title={t`That word couldn’t be played. Please try again.`}
        />
      )}
      <WordGrid
        border={border}
        pairs={train.pairs}
        accent={voice.accent}
        onPress={train.playWord}
      />
    </Screen>
  );
}

function NoVoiceView({ borderId }: { readonly borderId: string }): ReactNode {
  const { action, ...message } = useMissingVoiceHelp([borderId]);
  return (
    <Screen bar="header" footer={<Button variant="filled" {...action} />}>
      <Message icon={VolumeX} {...message} />
    </Screen>
  );
}
