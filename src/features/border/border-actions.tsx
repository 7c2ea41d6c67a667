import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Border } from '../../domain/border';
import type { RoundMode } from '../../domain/round';
import { ABX_UNLOCK_SCORE, computeBorderScore } from '../../domain/score';
import { useFormatters } from '../../i18n/formatters';
import { MODE_TITLES } from '../../i18n/labels';
import { useBorderProgress } from '../../storage/store-hooks';
import { Button } from '../../ui/button';
import { getQuizHref, getTrainHref } from '../../ui/routes';
import { EqualColumns } from '../../ui/stack';

interface BorderActionsProps {
  readonly border: Border;
  readonly isDisabled: boolean;
}

export function BorderActions({ border, isDisabled }: BorderActionsProps): ReactNode {
  const { i18n, t } = useLingui();
  const { isAbxUnlocked, recentAnswers } = useBorderProgress(border.id);
  const threshold = useFormatters().formatPercentage(ABX_UNLOCK_SCORE);
  const lockText =
    computeBorderScore(recentAnswers) === ABX_UNLOCK_SCORE
      ? t`Needs just over ${threshold}`
      : t`Unlocks at ${threshold}`;
  const startQuiz = (mode: RoundMode): void =>
    router.navigate(getQuizHref({ mode, borderIds: [border.id] }));

  return (
    <>
      <EqualColumns>
        <Button
          icon={Headphones}
          label={t({ message: 'Train', comment: 'Listen to word pairs freely, with no test.' })}
          isDisabled={isDisabled}
          onPress={() => router.navigate(getTrainHref(border.id))}
        />
        <Button
          icon={isAbxUnlocked ? undefined : Lock}
          label={i18n._(MODE_TITLES.ABX)}
          subtitle={isAbxUnlocked ? t`Match the sound` : lockText}
          isDisabled={isDisabled || !isAbxUnlocked}
          onPress={() => startQuiz('ABX')}
        />
      </EqualColumns>
      <Button
        variant="filled"
        label={i18n._(MODE_TITLES.AB)}
        subtitle={border.hasMinimalPairs ? t`Which word?` : t`Which sound?`}
        isDisabled={isDisabled}
        onPress={() => startQuiz('AB')}
      />
    </>
  );
}
