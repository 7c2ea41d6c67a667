import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { RECOMMENDED_VOICE_COUNT } from '../../domain/trial-generation';
import { selectEligibleVoices } from '../../domain/voice';
import { useStorage } from '../../storage/storage-context';
import { Notice } from '../../ui/notice';

/** Suggests more voices on the first result of a round that had fewer than three. */
export function VoiceTip({ borderIds }: { readonly borderIds: readonly string[] }): ReactNode {
  const { t } = useLingui();
  const storage = useStorage();
  const [isVisible] = useState(
    () =>
      !storage.getSettings().hasSeenVoiceTip &&
      borderIds.every(
        (id) => selectEligibleVoices(storage.getVoices(), id).length < RECOMMENDED_VOICE_COUNT,
      ),
  );
  useEffect(() => {
    if (isVisible) storage.updateSettings({ hasSeenVoiceTip: true }).catch(console.warn);
  }, [isVisible, storage]);

  if (!isVisible) return null;
  return (
    <Notice
      icon={AudioLines}
      title={t`Add more voices`}
      body={t`Hearing several speakers helps you understand real people.`}
      action={{ label: t`Choose voices`, onPress: () => router.navigate('/settings/voices') }}
    />
  );
}
