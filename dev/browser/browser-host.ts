import { once } from 'es-toolkit';
import { lazy } from 'react';
import { enableScreens } from 'react-native-screens';

import type { Host } from '../host';
import {
  createPersistentDatabaseProvider,
  createTemporaryDatabaseProvider,
} from './browser-database';
import { browserFileExchange } from './browser-file-exchange';
import { BrowserSwitch } from './browser-switch';
import { BrowserTimePicker } from './browser-time-picker';

// Hides the inactive tab, as a phone does. By default a browser only covers it.
enableScreens();

export const createBrowserHost = once((): Host => ({
  interfaceServices: {
    Switch: BrowserSwitch,
    TimePicker: BrowserTimePicker,
    Chart: lazy(() => import('./browser-chart')),
  },
  systemServices: { fileExchange: browserFileExchange },
  createPersistentDatabaseProvider,
  createTemporaryDatabaseProvider,
}));
