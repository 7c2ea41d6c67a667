import { once } from 'es-toolkit';
import { lazy } from 'react';
import { Switch } from 'react-native';

import { createAccessibilitySettings } from '../src/platform/accessibility-settings';
import { createDialogs } from '../src/platform/dialogs';
import { createExpoDatabaseProvider } from '../src/platform/expo-database';
import { createFileExchange } from '../src/platform/file-exchange';
import { createSystemSettings } from '../src/platform/system-settings';
import { TimePicker } from '../src/platform/time-picker';
import type { DatabaseProvider } from '../src/services/database';
import type { Host } from './host';

const TEMPORARY_NAME_PREFIX = 'scenario-';

export const createExpoGoHost = once((): Host => ({
  interfaceServices: {
    accessibilitySettings: createAccessibilitySettings(),
    dialogs: createDialogs(),
    Switch,
    TimePicker,
    Chart: lazy(() => import('../src/platform/skia-chart')),
  },
  systemServices: { fileExchange: createFileExchange(), systemSettings: createSystemSettings() },
  createPersistentDatabaseProvider: () => Promise.resolve(createExpoDatabaseProvider()),
  createTemporaryDatabaseProvider,
}));

/** expo-sqlite has one directory, so a unique name prefix separates the temporary databases. */
async function createTemporaryDatabaseProvider(): Promise<DatabaseProvider> {
  const provider = createExpoDatabaseProvider();
  for (const name of await provider.listNames()) {
    if (name.startsWith(TEMPORARY_NAME_PREFIX)) await provider.delete(name);
  }

  const prefix = `${TEMPORARY_NAME_PREFIX}${Date.now()}-`;
  return {
    open: (name) => provider.open(prefix + name),
    listNames: async () =>
      (await provider.listNames())
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length)),
    copy: (source, destination) => provider.copy(prefix + source, prefix + destination),
    rename: (source, destination) => provider.rename(prefix + source, prefix + destination),
    delete: (name) => provider.delete(prefix + name),
  };
}
