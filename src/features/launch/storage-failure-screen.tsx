import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileInput from 'lucide-react-native/icons/file-input';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';

import { useFormatters } from '../../i18n/formatters';
import { hasStorageErrorReason } from '../../storage/storage-error';
import { describeBackupError } from '../../ui/backup-errors';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/list-row';
import { Message } from '../../ui/message';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { useStorageRecovery } from './use-storage-recovery';

interface StorageFailureScreenProps {
  readonly error: unknown;
  readonly reopenStorage: () => Promise<void>;
}

export function StorageFailureScreen({
  error,
  reopenStorage,
}: StorageFailureScreenProps): ReactNode {
  const { t } = useLingui();
  if (hasStorageErrorReason(error, 'newerVersion')) {
    return (
      <Screen bar="none">
        <Message
          icon={CircleArrowUp}
          title={t`Update the app`}
          body={t`Your progress was saved by a newer version. It’s untouched, and opens again once you update.`}
        />
      </Screen>
    );
  }
  return <RecoveryScreen error={error} reopenStorage={reopenStorage} />;
}

function RecoveryScreen({ error, reopenStorage }: StorageFailureScreenProps): ReactNode {
  const { i18n, t } = useLingui();
  const { formatDate } = useFormatters();
  const recovery = useStorageRecovery(reopenStorage);
  const { snapshotDate, errorText } = recovery;

  if (recovery.isWorking) {
    return (
      <Screen bar="none">
        <Message icon="spinner" title={t`Opening your progress…`}>
          {recovery.restoreFraction !== null && <ProgressBar fraction={recovery.restoreFraction} />}
        </Message>
      </Screen>
    );
  }

  // A full disk does not damage the file, so replacing it would only lose progress.
  const isDiskFull = hasStorageErrorReason(error, 'diskFull');
  return (
    <Screen
      bar="none"
      footer={<Button variant="filled" label={t`Try again`} onPress={recovery.retryOpening} />}
    >
      <Message
        icon={HardDrive}
        title={t`Your progress can’t be opened`}
        body={
          isDiskFull
            ? describeBackupError(i18n, error)
            : t`The file that holds it can’t be read. It stays on your phone, whatever you choose.`
        }
      >
        {errorText && <Notice variant="alert" icon={CircleAlert} title={errorText} />}
        {!isDiskFull && (
          <ListCard>
            {snapshotDate && (
              <LinkRow
                icon={RotateCcw}
                title={t`Restore the automatic copy`}
                subtitle={formatDate(snapshotDate)}
                onPress={recovery.restoreSnapshot}
              />
            )}
            <LinkRow
              icon={FileInput}
              title={t`Restore a backup`}
              onPress={recovery.restoreBackup}
            />
            <LinkRow icon={Sprout} title={t`Start fresh`} onPress={recovery.startWithoutProgress} />
          </ListCard>
        )}
      </Message>
    </Screen>
  );
}
