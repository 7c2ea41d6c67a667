import { act, renderRouter } from 'expo-router/testing-library';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { View } from 'react-native';

import { ServicesContext } from '../../src/services/services-context';
import { openStorage } from '../../src/storage/storage';
import { createFakeDevice } from '../fakes/fake-device';
import { createFaultyDatabaseProvider } from '../fakes/faulty-database';
import { createNodeDatabaseProvider } from '../fakes/node-database';
import { loadSampleRounds } from '../fakes/sample-history';

const TIME_STEP_MS = 50;
const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

/** Returns the fake services of a phone on which the app was just installed. */
export function createPhone(seed = 1) {
  jest.useFakeTimers();
  const directory = mkdtempSync(join(tmpdir(), 'vowel-ear-'));
  temporaryDirectories.push(directory);
  const database = createFaultyDatabaseProvider(createNodeDatabaseProvider(directory));
  return {
    ...createFakeDevice(seed),
    database,
    databaseProvider: database.provider,
    TimePicker: (props) => <View accessible {...props} />,
    Chart: (props) => <View testID="chart" {...props} />,
  };
}

/** Stores rounds and settings before the app is launched. */
export async function seedPhone(phone, { rounds = [], settings = {} }) {
  const storage = await openStorage(phone.databaseProvider, phone.clock);
  const pendingLoad = loadSampleRounds(storage, rounds);
  await jest.runAllTimersAsync();
  await pendingLoad;
  await storage.updateSettings(settings);
  await storage.close();
}

/** Launches the app through the real router. Call the result's unmount to end the process. */
export async function launchApp(phone, initialUrl = '/') {
  const app = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
  });
  await advanceTime(TIME_STEP_MS);
  return { ...app };
}

/** Runs timers in steps, so that React renders and runs effects in between. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}
