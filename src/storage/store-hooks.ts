import { useSyncExternalStore } from 'react';

import type { BorderProgress, LearnerProgress } from '../domain/progress';
import type { Round } from '../domain/round';
import type { Settings } from '../domain/settings';
import type { Voice } from '../domain/voice';
import { useStorage } from './storage-context';
import type { WorkingSetReader } from './working-store';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoredValue((reader) => reader.getSettings()[key]);
}

export function useVoices(): readonly Voice[] {
  return useStoredValue((reader) => reader.getVoices());
}

export function useProgress(): LearnerProgress {
  return useStoredValue((reader) => reader.getProgress());
}

export function useBorderProgress(borderId: string): BorderProgress {
  return useStoredValue((reader) => reader.getBorderProgress(borderId));
}

/** While isSubscribed is false, a change causes no render. */
export function useActiveRound(isSubscribed: boolean): Round | null {
  const storage = useStorage();
  return useSyncExternalStore(
    isSubscribed ? storage.subscribe : subscribeToNothing,
    storage.getActiveRound,
  );
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Renders again only when select returns another value. */
function useStoredValue<Value>(select: (reader: WorkingSetReader) => Value): Value {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribe, () => select(storage));
}
