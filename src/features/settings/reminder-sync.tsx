import { useLingui } from '@lingui/react/macro';
import PQueue from 'p-queue';
import { useEffect, useState } from 'react';

import { parseReminderTime } from '../../domain/settings';
import { useIsForeground, useServices } from '../../services/services-context';
import { useSetting } from '../../storage/store-hooks';
import { useUpdateSettings } from '../../ui/save-hooks';
import { useShowToast } from '../../ui/toast';

/**
 * Keeps the scheduled notification equal to the settings and the language. It runs on each return
 * to the foreground too, because the permission can be revoked while the app is away.
 */
export function ReminderSync(): null {
  const { t } = useLingui();
  const { reminderScheduler } = useServices();
  const isEnabled = useSetting('isReminderEnabled');
  const time = useSetting('reminderTime');
  const isForeground = useIsForeground();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  // In order, so that a slow schedule cannot overtake the cancellation that follows it.
  const [queue] = useState(() => new PQueue({ concurrency: 1 }));

  useEffect(() => {
    if (!isForeground) return;
    const disableReminder = (explanation: string): void => {
      showToast(explanation);
      void updateSettings({ isReminderEnabled: false });
    };
    const synchronizeReminder = async (): Promise<void> => {
      if (!isEnabled) return reminderScheduler.cancel();
      if (!(await reminderScheduler.hasPermission())) {
        disableReminder(t`Allow notifications in system settings`);
        return;
      }
      const reminder = {
        ...parseReminderTime(time),
        title: t`A minute for your ears?`,
        body: t`Ten words are ready when you are.`,
      };
      return reminderScheduler
        .schedule(reminder, t`Daily reminder`)
        .catch(() => disableReminder(t`Your phone didn’t accept the reminder. Please try again.`));
    };
    queue.add(synchronizeReminder).catch(console.warn);
  }, [isEnabled, time, isForeground, t, reminderScheduler, updateSettings, showToast, queue]);

  return null;
}
