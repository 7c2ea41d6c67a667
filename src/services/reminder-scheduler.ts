export interface Reminder {
  readonly hour: number;
  readonly minute: number;
  readonly title: string;
  readonly body: string;
}

export interface ReminderScheduler {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** channelName is the name that Android's settings show for the notification channel. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder, if any. Rejects when the system refuses. */
  schedule(reminder: Reminder, channelName: string): Promise<void>;
  cancel(): Promise<void>;
}
