import { once } from 'es-toolkit';
import { lazy } from 'react';

import type { Host } from '../host';
import {
  createPersistentDatabaseProvider,
  createTemporaryDatabaseProvider,
} from './browser-database';
import { browserFileExchange } from './browser-file-exchange';
import { BrowserSwitch } from './browser-switch';
import { BrowserTimePicker } from './browser-time-picker';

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
