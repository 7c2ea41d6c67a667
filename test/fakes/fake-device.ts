import { createSeededRandom } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeFileExchange } from './fake-file-exchange';
import { FakeLoudspeaker } from './fake-loudspeaker';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { FakeSpeechEngine } from './fake-speech-engine';
import {
  FakeAccessibilitySettings,
  FakeAppLifecycle,
  FakeClock,
  FakeDialogs,
  FakeHaptics,
  FakeSystemSettings,
} from './fake-system-services';
import { MemoryFileStore } from './memory-file-store';

export interface FakeDevice {
  readonly loudspeaker: FakeLoudspeaker;
  readonly fileStore: MemoryFileStore;
  readonly speechEngine: FakeSpeechEngine;
  readonly audioPlayer: FakeAudioPlayer;
  readonly fileExchange: FakeFileExchange;
  readonly reminderScheduler: FakeReminderScheduler;
  readonly haptics: FakeHaptics;
  readonly dialogs: FakeDialogs;
  readonly systemSettings: FakeSystemSettings;
  readonly appLifecycle: FakeAppLifecycle;
  readonly accessibilitySettings: FakeAccessibilitySettings;
  readonly clock: FakeClock;
  readonly random: RandomSource;
}

/** Returns a fake for each service except the database and the two components. */
export function createFakeDevice(seed = 1): FakeDevice {
  const loudspeaker = new FakeLoudspeaker();
  const fileStore = new MemoryFileStore();
  return {
    loudspeaker,
    fileStore,
    speechEngine: new FakeSpeechEngine(fileStore, loudspeaker),
    audioPlayer: new FakeAudioPlayer(fileStore, loudspeaker),
    fileExchange: new FakeFileExchange(),
    reminderScheduler: new FakeReminderScheduler(),
    haptics: new FakeHaptics(),
    dialogs: new FakeDialogs(),
    systemSettings: new FakeSystemSettings(),
    appLifecycle: new FakeAppLifecycle(),
    accessibilitySettings: new FakeAccessibilitySettings(),
    clock: new FakeClock(),
    random: createSeededRandom(seed),
  };
}
