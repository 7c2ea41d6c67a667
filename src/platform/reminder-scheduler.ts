import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '../services/reminder-scheduler';

/** Both platforms replace a scheduled notification that has the same identifier. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** For an existing channel, Android updates the name and keeps the user's importance. */
async function setChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** An Android user can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isChannelBlocked());
}

export function createReminderScheduler(): ReminderScheduler {
  return {
    hasPermission,

    async requestPermission(channelName) {
      // Android 13 can withhold the prompt until a channel exists.
      await setChannel(channelName);
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted && !(await isChannelBlocked());
    },

    async schedule({ hour, minute, title, body }, channelName) {
      await setChannel(channelName);
      // Android accepts a schedule without the permission and then shows nothing.
      if (!(await hasPermission())) {
        throw new Error(`Notification permission is not granted: hour=${hour}, minute=${minute}`);
      }
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
  };
}
