import type { ComponentType } from 'react';
import type { SwitchProps } from 'react-native';

import type { RandomSource } from '../domain/random';
import type { AudioPlayer } from './audio-player';
import type { ChartProps, TimePickerProps } from './components';
import type { DatabaseProvider } from './database';
import type { FileExchange } from './file-exchange';
import type { FileStore } from './file-store';
import type { ReminderScheduler } from './reminder-scheduler';
import type { SpeechEngine } from './speech-engine';
import type {
  AccessibilitySettings,
  AppLifecycle,
  Clock,
  Dialogs,
  Haptics,
  SystemSettings,
} from './system-services';

/** Everything that touches the device. An entry point constructs it and passes it to AppRoot. */
export interface Services {
  readonly speechEngine: SpeechEngine;
  readonly audioPlayer: AudioPlayer;
  readonly fileStore: FileStore;
  readonly fileExchange: FileExchange;
  readonly databaseProvider: DatabaseProvider;
  readonly reminderScheduler: ReminderScheduler;
  readonly haptics: Haptics;
  readonly dialogs: Dialogs;
  readonly systemSettings: SystemSettings;
  readonly appLifecycle: AppLifecycle;
  readonly accessibilitySettings: AccessibilitySettings;
  readonly clock: Clock;
  readonly random: RandomSource;
  readonly Switch: ComponentType<SwitchProps>;
  readonly TimePicker: ComponentType<TimePickerProps>;
  /** Loaded with React.lazy, so it renders inside a Suspense boundary. */
  readonly Chart: ComponentType<ChartProps>;
}
