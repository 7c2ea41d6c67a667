import { useLingui } from '@lingui/react';
import { useState } from 'react';

import { useServices } from '../../services/services-context';
import { readBackupFile } from '../../storage/backup-file';
import type { Backup, BackupSummary } from '../../storage/backup-file';
import { useStorage } from '../../storage/storage-context';
import { describeBackupError } from '../../ui/backup-errors';

type RestoreState =
  | { readonly step: 'idle'; readonly errorText?: string }
  | { readonly step: 'working'; readonly fraction: number }
  | { readonly step: 'preview'; readonly backup: Backup; readonly summary: BackupSummary }
  | { readonly step: 'done'; readonly addedRoundCount: number };

interface BackupRestore {
  readonly state: RestoreState;
  readonly pickBackup: () => void;
  readonly restoreBackup: (backup: Backup) => void;
  readonly resetState: () => void;
}

export function useBackupRestore(): BackupRestore {
  const { i18n } = useLingui();
  const { fileExchange } = useServices();
  const storage = useStorage();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const reportProgress = (fraction: number): void => setState({ step: 'working', fraction });
  const reportError = (error: unknown): void =>
    setState({ step: 'idle', errorText: describeBackupError(i18n, error) });

  const pickBackup = async (): Promise<void> => {
    const file = await fileExchange.pickFile();
    if (!file) return;
    reportProgress(0);
    const backup = await readBackupFile(file, reportProgress);
    setState({ step: 'preview', backup, summary: await storage.summarizeBackup(backup) });
  };

  const restoreBackup = async (backup: Backup): Promise<void> => {
    reportProgress(0);
    setState({ step: 'done', ...(await storage.restoreBackup(backup, reportProgress)) });
  };

  return {
    state,
    pickBackup: () => void pickBackup().catch(reportError),
    restoreBackup: (backup) => void restoreBackup(backup).catch(reportError),
    resetState: () => setState({ step: 'idle' }),
  };
}
