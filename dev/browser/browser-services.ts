import { getLocales } from 'expo-localization';
import { lazy } from 'react';

import type { FakeDevice } from '../../test/fakes/fake-device';
import type { HostServices } from '../expo-go-services';
import { createPersistentDatabaseProvider } from './browser-database';
import { browserFileExchange } from './browser-file-exchange';
import { BrowserTimePicker } from './browser-time-picker';

export async function createBrowserServices(device: FakeDevice): Promise<HostServices> {
  device.systemSettings.languageTags = getLocales().map((locale) => locale.languageTag);
  device.accessibilitySettings.updateState({
    isReduceMotionEnabled: matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  return {
    databaseProvider: await createPersistentDatabaseProvider(),
    fileExchange: browserFileExchange,
    TimePicker: BrowserTimePicker,
    Chart: lazy(() => import('./browser-chart')),
  };
}
