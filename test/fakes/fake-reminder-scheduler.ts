import type { Reminder, ReminderScheduler } from '../../src/services/reminder-scheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  isPermitted = true;
  isScheduleRefused = false;
  scheduledReminder: Reminder | null = null;

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  schedule(reminder: Reminder): Promise<void> {
    if (this.isScheduleRefused) return Promise.reject(new Error('Injected scheduling error'));
    this.scheduledReminder = reminder;
    return Promise.resolve();
  }

  cancel(): Promise<void> {
    this.scheduledReminder = null;
    return Promise.resolve();
  }
}
