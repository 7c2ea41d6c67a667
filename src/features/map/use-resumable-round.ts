import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { isRoundExpired } from '../../domain/round';
import type { Round } from '../../domain/round';
import { useIsForeground, useServices } from '../../services/services-context';
import { useStorage } from '../../storage/storage-context';
import { useActiveRound } from '../../storage/store-hooks';

/** Returns the stored active round, and abandons it once it is past the time limit. */
export function useResumableRound(): Round | null {
  const { clock } = useServices();
  const storage = useStorage();
  const isForeground = useIsForeground();
  // While the quiz covers the map, its answers must not re-render the map.
  const round = useActiveRound(useIsFocused());
  const isExpired = round !== null && isRoundExpired(round, clock.getNow());

  useEffect(() => {
    if (isExpired && isForeground) storage.abandonActiveRound().catch(console.warn);
  }, [isExpired, isForeground, storage]);

  return isExpired ? null : round;
}
