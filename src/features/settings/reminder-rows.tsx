import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReminderDate } from '../../domain/settings';
import { useFormatters } from '../../i18n/formatters';
import { useIsForeground, useServices } from '../../services/services-context';
import { useSetting } from '../../storage/store-hooks';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useUpdateSettings } from '../../ui/save-hooks';
import { Text } from '../../ui/text';
import { SPACING, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { SwitchRow } from './switch-row';

/** Edits the reminder settings. ReminderSync schedules the notification from them. */
export function ReminderRows(): ReactNode {
  const { t } = useLingui();
  const { reminderScheduler, systemSettings } = useServices();
  const isEnabled = useSetting('isReminderEnabled');
  const isForeground = useIsForeground();
  const updateSettings = useUpdateSettings();
  const [isDenied, setIsDenied] = useState(false);

  // The learner can grant the permission in the system settings and come back.
  useEffect(() => {
    if (!isForeground) return;
    reminderScheduler.hasPermission().then((isGranted) => {
      if (isGranted) setIsDenied(false);
    }, console.warn);
  }, [isForeground, reminderScheduler]);

  const enableReminder = async (): Promise<void> => {
    const isGranted = await reminderScheduler
      .requestPermission(t`Daily reminder`)
      .catch(() => false);
    setIsDenied(!isGranted);
    if (isGranted) await updateSettings({ isReminderEnabled: true });
  };

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t`Daily reminder`}
        isOn={isEnabled}
        onChange={(isOn) =>
          isOn ? enableReminder() : updateSettings({ isReminderEnabled: false })
        }
      />
      {isEnabled && <ReminderTimeRow />}
      {isDenied && (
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

function ReminderTimeRow(): ReactNode {
  const { t } = useLingui();
  const { TimePicker } = useServices();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const time = useSetting('reminderTime');
  const updateSettings = useUpdateSettings();
  return (
    <ListRow icon={Clock} title={t({ message: 'Time', comment: 'Time of day of the reminder.' })}>
      <TimePicker
        time={time}
        accessibilityLabel={t`Reminder time`}
        onChange={(reminderTime) => void updateSettings({ reminderTime })}
      >
        <View style={[styles.time, { backgroundColor: colors.neutralTint }]}>
          <Text variant="label">{formatTime(getReminderDate(time))}</Text>
        </View>
      </TimePicker>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: SPACING.md,
  },
});
