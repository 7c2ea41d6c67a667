import { clamp } from 'es-toolkit';

export const MIN_SPEED = 0.8;
export const MAX_SPEED = 1;
export const SPEED_STEP = 0.05;

type VoiceRotation = 'round' | 'word';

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
  /** Round Result has suggested more voices, which it does once. */
  readonly hasSeenVoiceTip: boolean;
  /** The learner has followed the planner's step to add voices. */
  readonly hasTakenVoicesStep: boolean;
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
  hasSeenVoiceTip: false,
  hasTakenVoicesStep: false,
  isBackupNoteDismissed: false,
};

/** Clamps speed and snaps it to a step, because a slider reports values such as 0.8500000238. */
export function normalizeSpeed(speed: number): number {
  const stepCount = Math.round(clamp(speed, MIN_SPEED, MAX_SPEED) / SPEED_STEP);
  return Number((stepCount * SPEED_STEP).toFixed(2));
}

export function parseReminderTime(reminderTime: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = reminderTime.split(':').map(Number);
  return { hour, minute };
}

/** Returns reminderTime on a fixed January day, because daylight saving can skip an hour today. */
export function getReminderDate(reminderTime: string): Date {
  const { hour, minute } = parseReminderTime(reminderTime);
  return new Date(2025, 0, 15, hour, minute);
}
