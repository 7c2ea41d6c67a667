import type { ReactNode } from 'react';

import type { Border } from '../../domain/border';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { NoVoiceNotice } from '../../ui/no-voice-notice';
import { Screen } from '../../ui/screen';
import { EqualColumns } from '../../ui/stack';
import { BorderActions } from './border-actions';
import { NewWordsCard } from './new-words-card';
import { ScoreCard } from './score-card';
import { SoundCard } from './sound-card';
import { useBorderDetail } from './use-border-detail';
import { VowelChart } from './vowel-chart';

export function BorderScreen({ border }: { readonly border: Border }): ReactNode {
  // On a short window the chart goes last, so that the score shows without scrolling.
  const { isShortWindow } = useLayoutMetrics();
  const { hasEligibleVoice, hasNewWords, playKeyword } = useBorderDetail(border);
  return (
    <Screen bar="header" footer={<BorderActions border={border} isDisabled={!hasEligibleVoice} />}>
      {!hasEligibleVoice && <NoVoiceNotice borderId={border.id} />}
      <EqualColumns isLeftToRight>
        <SoundCard border={border} side="A" isDisabled={!hasEligibleVoice} onPress={playKeyword} />
        <SoundCard border={border} side="B" isDisabled={!hasEligibleVoice} onPress={playKeyword} />
      </EqualColumns>
      {!isShortWindow && <VowelChart border={border} />}
      <ScoreCard border={border} />
      {hasNewWords && hasEligibleVoice && <NewWordsCard borderId={border.id} />}
      {isShortWindow && <VowelChart border={border} />}
    </Screen>
  );
}
