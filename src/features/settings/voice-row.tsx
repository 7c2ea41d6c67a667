import { useLingui } from '@lingui/react/macro';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { NATURAL_PITCH } from '../../domain/trial-generation';
import type { Voice } from '../../domain/voice';
import { formatVoice, formatVoiceName } from '../../i18n/labels';
import { useIsPlaying } from '../../speech/speech-hooks';
import type { PlaylistItem } from '../../speech/word-player';
import { useSetting } from '../../storage/store-hooks';
import { IconButton } from '../../ui/icon-button';
import { useSetVoiceEnabled } from '../../ui/save-hooks';
import { SwitchRow } from './switch-row';

const PREVIEW_WORDS = ['ship', 'sheep'];

interface VoiceRowProps {
  readonly voice: Voice;
  readonly playWords: (items: readonly PlaylistItem[]) => void;
}

export function VoiceRow({ voice, playWords }: VoiceRowProps): ReactNode {
  const { i18n, t } = useLingui();
  const speed = useSetting('speed');
  const setVoiceEnabled = useSetVoiceEnabled();
  const key = `preview:${voice.id}`;
  const isPlaying = useIsPlaying(key);
  const voiceName = formatVoice(i18n, voice);
  const wordPairs = catalog.borders
    .filter(({ id }) => voice.excludedBorderIds.includes(id) || voice.mergedBorderIds.includes(id))
    .map(({ sounds }) => `${sounds.A.keyword.text}/${sounds.B.keyword.text}`)
    .join(', ');

  const playPreview = (): void =>
    playWords(
      PREVIEW_WORDS.map((text) => ({
        key,
        utterance: { text, voiceId: voice.id, speed, pitch: NATURAL_PITCH },
      })),
    );

  return (
    <SwitchRow
      title={formatVoiceName(i18n, voice.name)}
      subtitle={
        wordPairs === ''
          ? undefined
          : t({
              message: `Skipped for ${wordPairs}: too alike in this voice`,
              comment: 'wordPairs lists English words, such as "saw/sore, hut/hurt".',
            })
      }
      accessibilityLabel={voiceName}
      isOn={voice.isEnabled}
      onChange={(isOn) => setVoiceEnabled(voice, isOn)}
    >
      <IconButton
        icon={Volume2}
        accessibilityLabel={t({ message: `Preview ${voiceName}`, comment: 'Play a voice sample.' })}
        isHighlighted={isPlaying}
        onPress={playPreview}
      />
    </SwitchRow>
  );
}
