export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Returns today as "YYYY-MM-DD" in the current time zone. */
  getLocalDate(): string;
}

export interface Haptics {
  signalAnswer(isCorrect: boolean): void;
}

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves false when the dialog is cancelled or dismissed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export interface SystemSettings {
  /** Opens the text-to-speech settings on Android, and the Settings app on iOS. */
  openSpeechSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Returns the phone's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}

export interface AppLifecycle {
  readonly isForeground: () => boolean;
  /** Calls listener on each change only. The iOS "inactive" state counts as background. */
  readonly subscribe: (listener: () => void) => Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  readonly keepScreenAwake: () => () => void;
}

export interface AccessibilityState {
  readonly isScreenReaderEnabled: boolean;
  readonly isReduceMotionEnabled: boolean;
  readonly fontScale: number;
}

export interface AccessibilitySettings {
  /** Returns the same object until a value changes. */
  readonly getState: () => AccessibilityState;
  readonly subscribe: (listener: () => void) => Unsubscribe;
  /** Has the screen reader say text. Resolves once it has finished, or at once without one. */
  readonly announce: (text: string) => Promise<void>;
}
