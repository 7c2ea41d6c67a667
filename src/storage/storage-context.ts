import { createContext } from 'react';

import { useRequiredContext } from '../services/use-required-context';
import type { AppStorage } from './storage';

export const StorageContext = createContext<AppStorage | null>(null);

export function useStorage(): AppStorage {
  return useRequiredContext(StorageContext, 'StorageContext');
}
