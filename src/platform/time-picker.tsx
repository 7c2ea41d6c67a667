import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import type { TimePickerProps } from '../services/components';
import { Text } from '../ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from '../ui/theme';
import { padToTwoDigits } from './system-clock';

/** Uses a fixed January day, because today can be one on which daylight saving skips an hour. */
function parseTime(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hour, minute);
}

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(padToTwoDigits).join(':');
}

function IosTimePicker({
  time,
  locale,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={parseTime(time)}
      locale={locale}
      accentColor={colors.text}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

function AndroidTimePicker({
  time,
  displayText,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors } = useTheme();

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(time),
      onValueChange: (_event, date) => onChange(formatTime(date)),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: displayText }}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.neutralTint },
        pressed && styles.pressed,
      ]}
    >
      <Text variant="label">{displayText}</Text>
    </Pressable>
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
  },
  pressed: { opacity: 0.6 },
});
