import type { ReactNode } from 'react';

import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/list-row';
import { ScorePill } from '../../ui/score-pill';

interface AccuracyRowProps {
  readonly title: string;
  readonly subtitle: string;
  /** 0 to 100. */
  readonly accuracy: number;
  readonly accuracyText: string;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
}

export function AccuracyRow({ accuracy, accuracyText, ...row }: AccuracyRowProps): ReactNode {
  return (
    <ListCard>
      <LinkRow {...row}>
        <ScorePill score={accuracy} text={accuracyText} />
      </LinkRow>
    </ListCard>
  );
}
