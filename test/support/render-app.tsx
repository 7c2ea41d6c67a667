import './console-errors';

import { act, renderRouter, screen } from 'expo-router/testing-library';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Switch, View } from 'react-native';

import { ServicesContext } from '../../src/services/services-context';
import { openStorage } from '../../src/storage/storage';
import { createFakeDevice } from '../fakes/fake-device';
import { createFaultyDatabaseProvider } from '../fakes/faulty-database';
import { createNodeDatabaseProvider } from '../fakes/node-database';
import { loadSampleRounds } from '../fakes/sample-history';

const TIME_STEP_MS = 50;
const MAX_TIME_STEP_COUNT = 20;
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
    Switch,
    TimePicker: (props) => <View accessible {...props} />,
    Chart: (props) => <View testID="chart" {...props} />,
  };
}

/** Runs operation on its own connection to the phone's database. */
export async function runWithStorage(phone, operation) {
  const storage = await openStorage(phone.databaseProvider, phone.clock);
  const pendingResult = operation(storage).finally(storage.close);
  // A long operation yields to a timer between batches.
  await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
  return pendingResult;
}

/** Stores rounds and settings before the app is launched. */
export function seedPhone(phone, { rounds = [], settings = {}, activeRound }) {
  return runWithStorage(phone, async (storage) => {
    await loadSampleRounds(storage, rounds);
    await storage.updateSettings(settings);
    if (activeRound) await storage.saveActiveRound(activeRound);
  });
}

/** Launches the app through the real router. */
export async function launchApp(phone, initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
  });
  await advanceTime(2 * TIME_STEP_MS);
}

/** Launches the app at initialUrl on a new phone, and returns the phone. */
export async function launchOnNewPhone(initialUrl, { voices, ...storedData } = {}) {
  const phone = createPhone();
  if (voices) phone.speechEngine.voices = voices;
  if (Object.keys(storedData).length > 0) await seedPhone(phone, storedData);
  await launchApp(phone, initialUrl);
  return phone;
}

/** Ends the process, with its pending timers, and launches the app again. */
export async function restartApp(phone, initialUrl = '/') {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(phone, initialUrl);
}

/** Runs timers in steps, so that React renders and runs effects in between. */
export async function advanceTime(durationMs) {
  const stepMs = Math.max(TIME_STEP_MS, Math.ceil(durationMs / MAX_TIME_STEP_COUNT));
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
}

/** Runs action, which may update React state, and then the work that follows at once. */
export async function performAction(action) {
  act(() => void action());
  await advanceTime(2 * TIME_STEP_MS);
}
