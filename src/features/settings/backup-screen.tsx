import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useFormatters } from '../../i18n/formatters';
import type { BackupSummary } from '../../storage/backup-file';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { ListRow } from '../../ui/list-row';
import { Message } from '../../ui/message';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useBackupExport } from '../../ui/use-backup-export';
import { useBackupRestore } from './use-backup-restore';

export function BackupScreen(): ReactNode {
  const { t } = useLingui();
  const backupExport = useBackupExport();
  const { state, pickBackup, restoreBackup, resetState } = useBackupRestore();

  if (backupExport.fraction !== null) return <WorkingView fraction={backupExport.fraction} />;
  if (state.step === 'working') return <WorkingView fraction={state.fraction} />;
  if (state.step === 'done') return <RestoredView roundCount={state.addedRoundCount} />;
  if (state.step === 'preview') {
    return (
      <PreviewView
        summary={state.summary}
        onRestore={() => restoreBackup(state.backup)}
        onCancel={resetState}
      />
    );
  }

  const exportBackup = (): void => {
    resetState();
    backupExport.exportBackup();
  };
  const errorText = state.errorText ?? backupExport.errorText;
  return (
    <Screen
      bar="header"
      footer={
        <>
          <Button icon={FileInput} label={t`Restore a backup`} onPress={pickBackup} />
          <Button variant="filled" icon={Share} label={t`Export a backup`} onPress={exportBackup} />
        </>
      }
    >
      {errorText && (
        <Notice
          variant="alert"
          icon={CircleAlert}
          title={errorText}
          body={t`Your progress wasn’t changed.`}
        />
      )}
      <Message
        icon={Archive}
        title={t`Keep a copy of your progress`}
        body={t`Your phone’s own backup leaves your progress out. Export a file to keep it safe, or to move it to a new phone.`}
      />
    </Screen>
  );
}

function WorkingView({ fraction }: { readonly fraction: number }): ReactNode {
  const { t } = useLingui();
  const { formatPercentage } = useFormatters();
  return (
    <Screen bar="header">
      <Message icon="spinner" title={t`One moment…`} body={formatPercentage(fraction * 100)}>
        <ProgressBar fraction={fraction} />
      </Message>
    </Screen>
  );
}

interface PreviewViewProps {
  readonly summary: BackupSummary;
  readonly onRestore: () => void;
  readonly onCancel: () => void;
}

function PreviewView({ summary, onRestore, onCancel }: PreviewViewProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber, formatDate } = useFormatters();
  const { isLargeText } = useLayoutMetrics();
  const rows = [
    { title: t`Rounds in the file`, value: formatNumber(summary.roundCount) },
    { title: t`New to this phone`, value: formatNumber(summary.newRoundCount) },
    { title: t`First round`, value: summary.firstDate ? formatDate(summary.firstDate) : '—' },
    { title: t`Last round`, value: summary.lastDate ? formatDate(summary.lastDate) : '—' },
  ];
  return (
    <Screen
      bar="header"
      footer={
        <>
          <Button variant="filled" label={t`Restore`} onPress={onRestore} />
          <Button variant="plain" isCompact label={t`Cancel`} onPress={onCancel} />
        </>
      }
    >
      <Message
        icon={FileInput}
        title={t`Restore this backup?`}
        body={t`Its rounds are added to the ones on this phone.`}
      >
        <ListCard>
          {rows.map(({ title, value }) => (
            <ListRow key={title} title={title} subtitle={isLargeText ? value : undefined}>
              {!isLargeText && <Text color="textMuted">{value}</Text>}
            </ListRow>
          ))}
        </ListCard>
      </Message>
    </Screen>
  );
}

function RestoredView({ roundCount }: { readonly roundCount: number }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      bar="header"
      footer={
        <Button variant="filled" label={t`Back to map`} onPress={() => router.dismissTo('/')} />
      }
    >
      <Message
        icon={CircleCheck}
        title={t`Backup restored`}
        body={
          roundCount === 0
            ? t`This phone already had every round in the file.`
            : t`${plural(roundCount, { one: '# round was added.', other: '# rounds were added.' })}`
        }
      />
    </Screen>
  );
}
