import { useLingui } from '@lingui/react';
import { useState } from 'react';

import { useServices } from '../services/services-context';
import { useStorage } from '../storage/storage-context';
import { describeBackupError } from './backup-errors';

interface BackupExport {
  /** 0 to 1 while the file is built, or null. */
  readonly fraction: number | null;
  readonly errorText: string | null;
  readonly exportBackup: () => void;
}

export function useBackupExport(): BackupExport {
  const { i18n } = useLingui();
  const { fileExchange, clock } = useServices();
  const storage = useStorage();
  const [fraction, setFraction] = useState<number | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  const exportBackup = (): void => {
    if (fraction !== null) return;
    setFraction(0);
    setErrorText(null);
    storage
      .exportBackup(setFraction)
      .then((text) => fileExchange.shareJsonFile(`vowel-ear-${clock.getLocalDate()}.json`, text))
      .catch((error: unknown) => setErrorText(describeBackupError(i18n, error)))
      .finally(() => setFraction(null));
  };
  return { fraction, errorText, exportBackup };
}
