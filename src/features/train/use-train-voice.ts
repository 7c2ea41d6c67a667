import { useEffect, useState } from 'react';

import type { Voice } from '../../domain/voice';
import { useEligibleVoices, useSpeech } from '../../speech/speech-hooks';

interface TrainVoice {
  /** Undefined when no voice is eligible. */
  readonly voice: Voice | undefined;
  /** Undefined when there is no other eligible voice. */
  readonly nextVoice: Voice | undefined;
  readonly selectVoice: (voice: Voice) => void;
}

/** The visit's voice. It changes when the learner asks, or when it stops being eligible. */
export function useTrainVoice(borderId: string): TrainVoice {
  const { rotation } = useSpeech();
  const voices = rotation.orderVoices(useEligibleVoices(borderId));
  const [voiceId, setVoiceId] = useState(voices[0]?.id);

  const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
  if (voice?.id !== voiceId) setVoiceId(voice?.id);

  useEffect(() => {
    if (voiceId !== undefined) rotation.markUsed(voiceId);
  }, [rotation, voiceId]);

  return {
    voice,
    nextVoice: voices.find((candidate) => candidate !== voice),
    selectVoice: ({ id }) => setVoiceId(id),
  };
}
