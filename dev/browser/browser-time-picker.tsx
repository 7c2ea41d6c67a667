import type { ReactNode } from 'react';

import type { TimePickerProps } from '../../src/services/components';
import { TOUCH_TARGET_SIZE, useTheme } from '../../src/ui/theme';

export function BrowserTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: TOUCH_TARGET_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '15px Inter_600SemiBold',
        color: colors.text,
        background: colors.neutralTint,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
