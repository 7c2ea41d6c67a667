import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { getReminderDate } from '../domain/settings';
import type { TimePickerProps } from '../services/components';
import { padToTwoDigits } from './system-clock';

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(padToTwoDigits).join(':');
}

function IosTimePicker({ time, accessibilityLabel, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={getReminderDate(time)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

function AndroidTimePicker({
  time,
  accessibilityLabel,
  onChange,
  children,
}: TimePickerProps): ReactElement {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getReminderDate(time),
      onValueChange: (_event, date) => onChange(formatTime(date)),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: time }}
      onPress={openDialog}
      style={({ pressed }) => pressed && { opacity: 0.7 }}
    >
      {children}
    </Pressable>
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
