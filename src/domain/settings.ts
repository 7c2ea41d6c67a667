import { clamp } from 'es-toolkit/math';

export const MIN_SPEED = 0.8;
export const MAX_SPEED = 1;
export const SPEED_STEP = 0.05;

export type VoiceRotation = 'round' | 'word';

export interface Settings {
  readonly rotation: VoiceRotation;
  readonly speed: number;
  readonly isReminderEnabled: boolean;
  /** "HH:mm" in local time. */
  readonly reminderTime: string;
  /** An interface locale, or "system" to follow the phone's language. */
  readonly locale: string;
  readonly isOnboarded: boolean;
  readonly isAutoCompareEnabled: boolean;
  readonly isVoiceTipDismissed: boolean;
  readonly isBackupNoteDismissed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  rotation: 'round',
  speed: MAX_SPEED,
  isReminderEnabled: false,
  reminderTime: '19:00',
  locale: 'system',
  isOnboarded: false,
  isAutoCompareEnabled: false,
  isVoiceTipDismissed: false,
  isBackupNoteDismissed: false,
};

/** Clamps speed and snaps it to a step, because a slider reports values such as 0.8500000238. */
export function normalizeSpeed(speed: number): number {
  const stepCount = Math.round(clamp(speed, MIN_SPEED, MAX_SPEED) / SPEED_STEP);
  return Number((stepCount * SPEED_STEP).toFixed(2));
}
