import { useEffect } from 'react';

import { useStorage } from '../../storage/storage-context';

// The write renders the screens beneath Train again, so it waits for the end of the transition.
const RECORD_DELAY_MS = 500;

/** Tells the planner that the learner has opened Train on the border. */
export function useRecordVisit(borderId: string): void {
  const storage = useStorage();
  useEffect(() => {
    const timer = setTimeout(() => {
      storage.recordTrainingVisit(borderId).catch(console.warn);
    }, RECORD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storage, borderId]);
}
