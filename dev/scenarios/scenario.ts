import type { I18n, MessageDescriptor } from '@lingui/core';
import type { ComponentType } from 'react';

import type { CompletedRound, Round } from '../../src/domain/round';
import type { Settings } from '../../src/domain/settings';
import type { DeviceVoice, Voice } from '../../src/domain/voice';
import type { Services } from '../../src/services/services';
import type { AppStorage } from '../../src/storage/storage';
import type { FakeDevice } from '../../test/fakes/fake-device';
import type { createFaultyDatabaseProvider } from '../../test/fakes/faulty-database';

/** Just below the app's 5000 ms timeouts. The screenshot capture suspends such long timers. */
export const LONG_DURATION_MS = 4000;

/** A control's accessibility label: an English word, a message, or a composed text. */
type TapLabel = string | MessageDescriptor | ((i18n: I18n) => string);

export interface ScenarioContext {
  readonly device: FakeDevice;
  readonly database: ReturnType<typeof createFaultyDatabaseProvider>;
  readonly storage: AppStorage;
}

export interface Scenario {
  readonly route: string;
  readonly createRounds?: () => readonly CompletedRound[];
  readonly activeRound?: Round;
  readonly settings?: Partial<Settings>;
  /** Defaults to SAMPLE_VOICES. */
  readonly voices?: readonly DeviceVoice[];
  /** Replaces the first-launch choice of enabled voices. */
  readonly isVoiceEnabled?: (voice: Voice) => boolean;
  /** Runs after the data above is stored, and before the app launches. */
  readonly setUp?: (context: ScenarioContext) => unknown;
  readonly services?: Partial<Services>;
  /** The controls to tap, in order, to reach the state. */
  readonly taps?: readonly TapLabel[];
  readonly expectedError?: string;
  /** Shown in place of the app, for a state that the operating system draws. */
  readonly Preview?: ComponentType;
}

export type Scenarios = Readonly<Record<string, Scenario>>;

export function prolongSounds({ device }: ScenarioContext): void {
  device.loudspeaker.durationMs = LONG_DURATION_MS;
}

export function failSpeech({ device }: ScenarioContext): void {
  device.speechEngine.getSpeechFault = () => 'error';
}
