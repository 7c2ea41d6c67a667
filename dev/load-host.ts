import { Platform } from 'react-native';

import type { Host } from './host';

export async function loadHost(): Promise<Host> {
  return Platform.OS === 'web'
    ? (await import('./browser/browser-host')).createBrowserHost()
    : (await import('./expo-go-host')).createExpoGoHost();
}
