import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { parseReminderTime } from '../../domain/settings';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/services-context';
import { useStorage } from '../../storage/storage-context';
import { useSetting } from '../../storage/store-hooks';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useReportSaveError, useUpdateSettings } from '../../ui/save-hooks';
import { SPACING } from '../../ui/theme';
import { SwitchRow } from './switch-row';

/** Edits the reminder settings. ReminderSync schedules the notification from them. */
export function ReminderRows(): ReactNode {
  const { i18n, t } = useLingui();
  const { reminderScheduler, systemSettings, TimePicker } = useServices();
  const { formatTime } = useFormatters();
  const isEnabled = useSetting('isReminderEnabled');
  const time = useSetting('reminderTime');
  const storage = useStorage();
  const updateSettings = useUpdateSettings();
  const reportSaveError = useReportSaveError();
  const [permission, setPermission] = useState<'asking' | 'denied' | null>(null);
  const { hour, minute } = parseReminderTime(time);

  const enableReminder = async (): Promise<void> => {
    setPermission('asking');
    const isGranted = await reminderScheduler
      .requestPermission(t`Daily reminder`)
      .catch(() => false);
    if (isGranted) await storage.updateSettings({ isReminderEnabled: true }).catch(reportSaveError);
    setPermission(isGranted ? null : 'denied');
  };

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t`Daily reminder`}
        isOn={isEnabled || permission === 'asking'}
        onChange={(isOn) => {
          if (isOn) void enableReminder();
          else updateSettings({ isReminderEnabled: false });
        }}
      />
      {isEnabled && (
        <ListRow
          icon={Clock}
          title={t({ message: 'Time', comment: 'Time of day of the reminder.' })}
        >
          <TimePicker
            time={time}
            // No time zone skips an hour on this date.
            displayText={formatTime(new Date(2025, 0, 15, hour, minute))}
            locale={i18n.locale}
            accessibilityLabel={t`Reminder time`}
            onChange={(reminderTime) => updateSettings({ reminderTime })}
          />
        </ListRow>
      )}
      {permission === 'denied' && (
        <View style={{ paddingBottom: SPACING.lg }}>
          <Notice
            variant="alert"
            icon={BellOff}
            title={t`Allow notifications in system settings`}
            action={{
              label: t`Open Settings`,
              onPress: () => void systemSettings.openAppSettings().catch(console.warn),
            }}
          />
        </View>
      )}
    </>
  );
}
