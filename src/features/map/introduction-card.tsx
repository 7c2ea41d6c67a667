import { useLingui } from '@lingui/react/macro';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';

import { useProgress, useSetting } from '../../storage/store-hooks';
import { Notice } from '../../ui/notice';
import { useUpdateSettings } from '../../ui/save-hooks';

// By then the planner has given the learner a first scored tile.
const MAX_ROUND_COUNT = 4;

export function IntroductionCard(): ReactNode {
  const { t } = useLingui();
  const isOnboarded = useSetting('isOnboarded');
  const { finishedRoundCount } = useProgress();
  const updateSettings = useUpdateSettings();
  if (isOnboarded || finishedRoundCount > MAX_ROUND_COUNT) return null;

  return (
    <Notice
      variant="card"
      icon={Headphones}
      title={t`Learn to hear the difference`}
      body={t`Each tile is a border: two English vowels that are easy to mix up. Listen, take a short quiz, and the tile takes the color of your score. Headphones help.`}
      onDismiss={() => void updateSettings({ isOnboarded: true })}
    />
  );
}
