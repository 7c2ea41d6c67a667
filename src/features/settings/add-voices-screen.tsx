import { useLingui } from '@lingui/react/macro';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';

import { AddVoiceSteps, OpenSpeechSettingsButton } from '../../ui/add-voice-steps';
import { Message } from '../../ui/message';
import { Screen } from '../../ui/screen';

export function AddVoicesScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen bar="header" footer={<OpenSpeechSettingsButton />}>
      <Message
        icon={Speech}
        title={t`Voices come from your phone`}
        body={t`Download them in your phone’s settings. They appear in the app when you come back.`}
      >
        <AddVoiceSteps />
      </Message>
    </Screen>
  );
}
