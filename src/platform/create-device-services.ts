import { lazy } from 'react';
import { Switch } from 'react-native';

import type { Services } from '../services/services';
import { createAccessibilitySettings } from './accessibility-settings';
import { createAppLifecycle } from './app-lifecycle';
import { createAudioPlayer } from './audio-player';
import { createDeviceSpeechEngine, subscribeToRouteLoss } from './device-speech-engine';
import { createDialogs } from './dialogs';
import { createExpoDatabaseProvider } from './expo-database';
import { createFileExchange } from './file-exchange';
import { createFileStore } from './file-store';
import { createHaptics } from './haptics';
import { createReminderScheduler } from './reminder-scheduler';
import { systemClock } from './system-clock';
import { createSystemSettings } from './system-settings';
import { TimePicker } from './time-picker';

export function createDeviceServices(): Services {
  return {
    speechEngine: createDeviceSpeechEngine(),
    audioPlayer: createAudioPlayer(subscribeToRouteLoss),
    fileStore: createFileStore(),
    fileExchange: createFileExchange(),
    databaseProvider: createExpoDatabaseProvider(),
    reminderScheduler: createReminderScheduler(),
    haptics: createHaptics(),
    dialogs: createDialogs(),
    systemSettings: createSystemSettings(),
    appLifecycle: createAppLifecycle(),
    accessibilitySettings: createAccessibilitySettings(),
    clock: systemClock,
    random: Math.random,
    Switch,
    TimePicker,
    // Defers the evaluation of echarts and Skia until a chart first shows.
    Chart: lazy(() => import('./skia-chart')),
  };
}
