import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from '../../src/platform/reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const REMINDER = { hour: 19, minute: 30, title: 'Time to listen', body: 'One round' };
const scheduler = createReminderScheduler();

let scheduledRequests;

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = new Map();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier ?? Symbol(), request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    scheduledRequests.delete(identifier),
  );
});

it('keeps exactly one daily notification, the latest', async () => {
  await scheduler.schedule(REMINDER, 'Reminder');
  await scheduler.schedule({ ...REMINDER, hour: 8, title: 'Zeit zum Hören' }, 'Erinnerung');

  expect([...scheduledRequests.values()]).toMatchObject([
    { content: { title: 'Zeit zum Hören' }, trigger: { type: 'daily', hour: 8, minute: 30 } },
  ]);
});

it('cancels a notification from an earlier launch', async () => {
  await scheduler.schedule(REMINDER, 'Reminder');

  await createReminderScheduler().cancel();

  expect(scheduledRequests.size).toBe(0);
});

it('refuses to schedule after the permission was revoked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(scheduler.schedule(REMINDER, 'Reminder')).rejects.toThrow('not granted');
});

it('rejects when the system refuses the schedule', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Too many alarms'));

  await expect(scheduler.schedule(REMINDER, 'Reminder')).rejects.toThrow('Too many alarms');
});

it.each([true, false])('returns the prompt result granted=%s', async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  await expect(scheduler.requestPermission('Reminder')).resolves.toBe(granted);
});

if (Platform.OS === 'android') {
  it('creates the channel before it prompts', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    await expect(scheduler.requestPermission('Reminder')).resolves.toBe(true);
  });

  it('has no permission when the user has turned off the channel', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    await expect(scheduler.hasPermission()).resolves.toBe(false);
  });
}
