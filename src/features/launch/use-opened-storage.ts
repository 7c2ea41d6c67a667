import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsForeground, useServices } from '../../services/services-context';
import { openStorage } from '../../storage/storage';
import type { AppStorage } from '../../storage/storage';
import { hasStorageErrorReason } from '../../storage/storage-error';

// Keeps the snapshot's integrity check and copy off the startup path.
const SNAPSHOT_DELAY_MS = 5000;

type StorageState =
  | { readonly status: 'opening' }
  | { readonly status: 'open'; readonly storage: AppStorage }
  | { readonly status: 'failed'; readonly error: unknown };

/** Opens the storage and takes its daily snapshot. */
export function useOpenedStorage(): { state: StorageState; reopenStorage: () => Promise<void> } {
  const { databaseProvider, clock } = useServices();
  const isForeground = useIsForeground();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const hasReportedDamage = useRef(false);

  const reopenStorage = useCallback(
    () =>
      openStorage(databaseProvider, clock).then(
        (storage) => setState({ status: 'open', storage }),
        (error: unknown) => setState({ status: 'failed', error }),
      ),
    [databaseProvider, clock],
  );
  useEffect(() => void reopenStorage(), [reopenStorage]);

  // Android can recreate the activity, and with it this tree, in the same process.
  useEffect(() => {
    if (state.status === 'open') return () => void state.storage.close().catch(console.warn);
  }, [state]);

  useEffect(() => {
    if (state.status !== 'open' || !isForeground) return;
    // Startup reads too little to notice all damage. It is reported once, so that a learner who
    // chooses Try again can still use and export what is readable.
    const reportDamage = (error: unknown): void => {
      if (!hasStorageErrorReason(error, 'unreadable') || hasReportedDamage.current) throw error;
      hasReportedDamage.current = true;
      setState({ status: 'failed', error });
    };
    const timer = setTimeout(() => {
      state.storage.takeDailySnapshot().catch(reportDamage).catch(console.warn);
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, isForeground]);

  return { state, reopenStorage };
}
