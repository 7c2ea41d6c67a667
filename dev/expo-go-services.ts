import { lazy } from 'react';

import { createAccessibilitySettings } from '../src/platform/accessibility-settings';
import { createDialogs } from '../src/platform/dialogs';
import { createExpoDatabaseProvider } from '../src/platform/expo-database';
import { createFileExchange } from '../src/platform/file-exchange';
import { createSystemSettings } from '../src/platform/system-settings';
import { TimePicker } from '../src/platform/time-picker';
import type { Services } from '../src/services/services';

export type HostServices = Partial<Services> &
  Pick<Services, 'databaseProvider' | 'TimePicker' | 'Chart'>;

export function createExpoGoServices(): HostServices {
  return {
    accessibilitySettings: createAccessibilitySettings(),
    databaseProvider: createExpoDatabaseProvider(),
    dialogs: createDialogs(),
    fileExchange: createFileExchange(),
    systemSettings: createSystemSettings(),
    TimePicker,
    Chart: lazy(() => import('../src/platform/skia-chart')),
  };
}
