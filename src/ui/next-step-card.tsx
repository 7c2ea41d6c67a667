import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { catalog } from '../content/catalog';
import { findMisheardSide } from '../domain/confusion';
import { getBorderProgress } from '../domain/progress';
import type { LearnerProgress } from '../domain/progress';
import type { StudyStep } from '../domain/study-plan';
import { formatConfusion, MODE_TITLES } from '../i18n/labels';
import { useProgress } from '../storage/store-hooks';
import { HeroCard } from './hero-card';
import { getQuizHref, getTrainHref } from './routes';
import { useUpdateSettings } from './save-hooks';

type RoundStep = Extract<StudyStep, { kind: 'round' }>;

const REASONS: Record<RoundStep['reason'], MessageDescriptor> = {
  findWeakBorders: msg`Find the sounds that you mix up`,
  firstScore: msg`One round gives this border a score`,
  weakBorder: msg`One of your hardest borders`,
  newWords: msg`Can you hear it in other words too?`,
  abx: msg`You’re ready for the harder ABX quiz`,
  review: msg`You haven’t heard this one for weeks`,
  keepFresh: msg`A quick round keeps your ear sharp`,
};

interface NextStepCardProps {
  readonly step: StudyStep;
  readonly onStart: (href: Href) => void;
}

export function NextStepCard({ step, onStart }: NextStepCardProps): ReactNode {
  const { i18n, t } = useLingui();
  const progress = useProgress();
  const updateSettings = useUpdateSettings();
  const overline = t({ message: 'Practice next', comment: 'Label: what to practice next.' });

  switch (step.kind) {
    case 'round':
      return (
        <HeroCard
          overline={overline}
          {...describeRoundStep(i18n, step, progress)}
          onPress={() => onStart(getQuizHref(step.request))}
        />
      );
    case 'train':
      return (
        <HeroCard
          overline={overline}
          title={formatBorderQuestion(i18n, step.borderId)}
          subtitle={t`Listen to the words side by side first`}
          onPress={() => onStart(getTrainHref(step.borderId))}
        />
      );
    case 'voices':
      return (
        <HeroCard
          overline={overline}
          title={t`Add more voices`}
          subtitle={t`Hearing several speakers helps you understand real people.`}
          onPress={() => {
            void updateSettings({ hasTakenVoicesStep: true });
            onStart('/settings/voices');
          }}
        />
      );
  }
}

function describeRoundStep(
  i18n: I18n,
  { request, reason }: RoundStep,
  progress: LearnerProgress,
): { title: string; subtitle: string } {
  const [borderId] = request.borderIds;
  if (request.mode === 'mixed' || borderId === undefined) {
    return { title: i18n._(MODE_TITLES.mixed), subtitle: i18n._(REASONS[reason]) };
  }
  const misheardSide = findMisheardSide(getBorderProgress(progress, borderId).recentAnswers);
  return {
    title: formatBorderQuestion(i18n, borderId),
    subtitle:
      reason === 'weakBorder' && misheardSide
        ? formatConfusion(i18n, catalog.getBorder(borderId), misheardSide)
        : i18n._(REASONS[reason]),
  };
}

function formatBorderQuestion(i18n: I18n, borderId: string): string {
  const { sounds } = catalog.getBorder(borderId);
  const wordA = sounds.A.keyword.text;
  const wordB = sounds.B.keyword.text;
  return i18n._(
    msg({ message: `${wordA} or ${wordB}?`, comment: 'English words: ship or sheep?' }),
  );
}
