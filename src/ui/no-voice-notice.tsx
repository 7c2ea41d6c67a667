import { useLingui } from '@lingui/react/macro';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { ACCENTS, canVoiceSpeakBorder } from '../domain/voice';
import { formatVoice } from '../i18n/labels';
import { useVoices } from '../storage/store-hooks';
import { Notice } from './notice';
import { useSetVoiceEnabled } from './save-hooks';

interface MissingVoiceHelp {
  readonly title: string;
  readonly body: string;
  readonly action: { readonly label: string; readonly onPress: () => void };
}

/** Names why no voice can be asked the borders, and offers one that can or the way to add one. */
export function useMissingVoiceHelp(borderIds: readonly string[]): MissingVoiceHelp {
  const { i18n, t } = useLingui();
  const setVoiceEnabled = useSetVoiceEnabled();
  const voices = useVoices().filter((voice) => voice.isAvailable);
  const offeredVoice = sortBy(voices, [(voice) => ACCENTS.indexOf(voice.accent)]).find(
    (voice) => !voice.isEnabled && borderIds.every((id) => canVoiceSpeakBorder(voice, id)),
  );
  const voiceName = offeredVoice ? formatVoice(i18n, offeredVoice) : '';

  return {
    title: t`Enable more voices in Settings`,
    body: voices.some((voice) => voice.isEnabled)
      ? t`The voices you have turned on don’t say these two sounds differently enough.`
      : t`All voices are turned off.`,
    action: offeredVoice
      ? { label: t`Turn on ${voiceName}`, onPress: () => void setVoiceEnabled(offeredVoice, true) }
      : { label: t`Add more voices`, onPress: () => router.navigate('/settings/add-voices') },
  };
}

export function NoVoiceNotice({ borderId }: { readonly borderId: string }): ReactNode {
  return <Notice icon={VolumeX} {...useMissingVoiceHelp([borderId])} />;
}
