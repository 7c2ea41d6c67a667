import { useLingui } from '@lingui/react/macro';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import type { Border } from '../../domain/border';
import { NoVoiceNotice } from '../../ui/no-voice-notice';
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

  if (!voice) {
    return (
      <Screen bar="header">
        <NoVoiceNotice borderId={border.id} />
      </Screen>
    );
  }
  return (
    <Screen bar="header" footer={<TrainControls train={train} />}>
      <VoiceChip voice={voice} onPress={train.switchVoice} />
      {train.hasSpeechError && (
        <Notice isAlert icon={VolumeX} title={t`That word couldn’t be played. Please try again.`} />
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
