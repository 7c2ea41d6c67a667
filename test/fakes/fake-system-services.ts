import { Observable } from '../../src/services/observable';
import type {
  AccessibilitySettings,
  AccessibilityState,
  AppLifecycle,
  Clock,
  Confirmation,
  Dialogs,
  Haptics,
  SystemSettings,
} from '../../src/services/system-services';

const START_TIME = '2026-03-10T12:00:00.000Z';
const MINUTE_MS = 60_000;

/** Runs with Date.now, and so with Jest's fake timers, from START_TIME. */
export class FakeClock implements Clock {
  utcOffsetMinutes = 0;
  private offsetMs = Date.parse(START_TIME) - Date.now();

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  getLocalDate(): string {
    const localTime = new Date(this.getNow().getTime() + this.utcOffsetMinutes * MINUTE_MS);
    return localTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
  }

  /** Jumps without running a timer. minuteCount may be negative. */
  addMinutes(minuteCount: number): void {
    this.offsetMs += minuteCount * MINUTE_MS;
  }
}

export class FakeHaptics implements Haptics {
  readonly signals: boolean[] = [];

  signalAnswer(isCorrect: boolean): void {
    this.signals.push(isCorrect);
  }
}

interface OpenDialog extends Confirmation {
  readonly respond: (isConfirmed: boolean) => void;
}

/** Keeps a dialog open until its respond function is called. */
export class FakeDialogs implements Dialogs {
  readonly openDialog = new Observable<OpenDialog | null>(null);

  confirm(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
      const respond = (isConfirmed: boolean): void => {
        this.openDialog.setValue(null);
        resolve(isConfirmed);
      };
      this.openDialog.setValue({ ...confirmation, respond });
    });
  }
}

export class FakeSystemSettings implements SystemSettings {
  languageTags = ['en-US'];
  readonly openedPages: ('speech' | 'app')[] = [];

  openSpeechSettings(): Promise<void> {
    this.openedPages.push('speech');
    return Promise.resolve();
  }

  openAppSettings(): Promise<void> {
    this.openedPages.push('app');
    return Promise.resolve();
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  keepAwakeCount = 0;
  private readonly foregroundState = new Observable(true);
  readonly isForeground = this.foregroundState.getValue;
  readonly subscribe = this.foregroundState.subscribe;

  readonly keepScreenAwake = (): (() => void) => {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  };

  setForeground(isForeground: boolean): void {
    this.foregroundState.setValue(isForeground);
  }
}

export class FakeAccessibilitySettings implements AccessibilitySettings {
  static readonly ANNOUNCEMENT_DURATION_MS = 1000;
  readonly announcements: string[] = [];
  private readonly state = new Observable<AccessibilityState>({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: 1,
  });
  readonly getState = this.state.getValue;
  readonly subscribe = this.state.subscribe;

  readonly announce = (text: string): Promise<void> => {
    if (!this.getState().isScreenReaderEnabled) return Promise.resolve();
    this.announcements.push(text);
    return new Promise((resolve) => {
      setTimeout(resolve, FakeAccessibilitySettings.ANNOUNCEMENT_DURATION_MS);
    });
  };

  updateState(changes: Partial<AccessibilityState>): void {
    this.state.setValue({ ...this.getState(), ...changes });
  }
}
