import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { readBackupFile } from '../../storage/backup-file';
import { findLatestSnapshot, restoreLatestSnapshot, startFresh } from '../../storage/recovery';
import { openStorage } from '../../storage/storage';
import { describeBackupError } from '../../ui/backup-errors';

interface StorageRecovery {
  readonly snapshotDate: string | null;
  readonly isWorking: boolean;
  /** 0 to 1 while a backup is restored, or null. */
  readonly restoreFraction: number | null;
  readonly errorText: string | null;
  readonly retryOpening: () => void;
  readonly restoreSnapshot: () => void;
  readonly restoreBackup: () => void;
  readonly startWithoutProgress: () => void;
}

export function useStorageRecovery(reopenStorage: () => Promise<void>): StorageRecovery {
  const { i18n, t } = useLingui();
  const { databaseProvider, clock, dialogs, fileExchange } = useServices();
  const [snapshotDate, setSnapshotDate] = useState<string | null>(null);
  const [isWorking, setIsWorking] = useState(false);
  const [restoreFraction, setRestoreFraction] = useState<number | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  useEffect(() => {
    findLatestSnapshot(databaseProvider).then(
      (snapshot) => setSnapshotDate(snapshot?.localDate ?? null),
      console.warn,
    );
  }, [databaseProvider]);

  /** Runs repair, and then opens the storage again. */
  const runRecovery = (repair: () => Promise<void>): void => {
    setIsWorking(true);
    setErrorText(null);
    repair()
      .then(reopenStorage)
      .catch((error: unknown) => setErrorText(describeBackupError(i18n, error)))
      .finally(() => {
        setIsWorking(false);
        setRestoreFraction(null);
      });
  };

  const restoreBackup = async (): Promise<void> => {
    const file = await fileExchange.pickFile();
    if (!file) return;
    const backup = await readBackupFile(file, setRestoreFraction);
    const roundCount = backup.rounds.length;
    const isConfirmed = await dialogs.confirm({
      title: t`Restore this backup?`,
      message: t`This backup holds ${plural(roundCount, { one: '# round', other: '# rounds' })}.`,
      confirmLabel: t`Restore`,
      cancelLabel: t`Cancel`,
    });
    if (!isConfirmed) return;

    await startFresh(databaseProvider, clock);
    const storage = await openStorage(databaseProvider, clock);
    await storage.restoreBackup(backup, setRestoreFraction).finally(storage.close);
  };

  const startWithoutProgress = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t`Start fresh?`,
      message: t`You’ll start with an empty map. The file that can’t be opened stays on your phone.`,
      confirmLabel: t`Start fresh`,
      cancelLabel: t`Cancel`,
    });
    if (isConfirmed) await startFresh(databaseProvider, clock);
  };

  return {
    snapshotDate,
    isWorking,
    restoreFraction,
    errorText,
    retryOpening: () => runRecovery(() => Promise.resolve()),
    restoreSnapshot: () => runRecovery(() => restoreLatestSnapshot(databaseProvider, clock)),
    restoreBackup: () => runRecovery(restoreBackup),
    startWithoutProgress: () => runRecovery(startWithoutProgress),
  };
}
