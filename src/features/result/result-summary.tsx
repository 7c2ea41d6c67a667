import { useLingui } from '@lingui/react/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { isTrialCorrect } from '../../domain/round';
import type { RoundResult } from '../../domain/round';
import { formatBorderName, formatFirstHearings } from '../../i18n/labels';
import { ListCard } from '../../ui/card';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Notice } from '../../ui/notice';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ScoreChangeRow } from './score-change-row';
import { ScoreRing } from './score-ring';

interface ResultSummaryProps {
  readonly result: RoundResult;
  readonly title: string;
}

export function ResultSummary({ result, title }: ResultSummaryProps): ReactNode {
  const { i18n, t } = useLingui();
  const { isShortWindow } = useLayoutMetrics();
  const firstHearings = result.trials.filter((trial) => trial.isFirstHearing);
  const changes = catalog.borders.flatMap((border) => {
    const change = result.scoreChanges.find(({ borderId }) => borderId === border.id);
    return change ? [{ change, border }] : [];
  });
  const hasUnscoredBorder = changes.some(({ change }) => change.scoreAfter === null);

  return (
    <>
      <Column
        gap={isShortWindow ? 'sm' : 'lg'}
        align="center"
        style={!isShortWindow && { paddingTop: SPACING.lg, paddingBottom: SPACING.xs }}
      >
        <ScoreRing correctCount={result.correctCount} />
        <Column gap="xs">
          <Text variant="title" isCentered accessibilityRole="header">
            {title}
          </Text>
          {result.mode === 'newWords' && firstHearings.length > 0 && (
            <Text color="textMuted" isCentered>
              {formatFirstHearings(
                i18n,
                firstHearings.filter(isTrialCorrect).length,
                firstHearings.length,
              )}
            </Text>
          )}
        </Column>
      </Column>
      {changes.length > 0 && (
        <ListCard
          title={hasUnscoredBorder ? t`A border gets its score after 10 answers` : undefined}
        >
          {changes.map((row) => (
            <ScoreChangeRow key={row.border.id} {...row} />
          ))}
        </ListCard>
      )}
      {changes
        .filter(({ change }) => change.didUnlockAbx)
        .map(({ border }) => {
          const borderName = formatBorderName(i18n, border);
          return (
            <Notice
              key={border.id}
              variant="success"
              icon={LockOpen}
              title={t`Quiz ABX unlocked`}
              body={t`For “${borderName}”, you can now match sounds without seeing the words.`}
            />
          );
        })}
    </>
  );
}
