import Slider from '@react-native-community/slider';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';

import { MAX_SPEED, MIN_SPEED, normalizeSpeed, SPEED_STEP } from '../domain/settings';
import { useFormatters } from '../i18n/formatters';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { TOUCH_TARGET_SIZE, useTheme } from './theme';

interface SpeedSliderProps {
  readonly accessibilityLabel: string;
  readonly speed: number;
  readonly onChange: (speed: number) => void;
}

export function SpeedSlider({ accessibilityLabel, speed, onChange }: SpeedSliderProps): ReactNode {
  const { colors } = useTheme();
  const speedText = useFormatters().formatSpeed(speed);
  // The native slider reports no value to a screen reader, so the row is the adjustable element.
  return (
    <Row
      gap="md"
      isLeftToRight
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={MIN_SPEED * 100}
      aria-valuemax={MAX_SPEED * 100}
      aria-valuenow={Math.round(speed * 100)}
      aria-valuetext={speedText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(normalizeSpeed(speed + (actionName === 'increment' ? SPEED_STEP : -SPEED_STEP)))
      }
    >
      <Icon glyph={Turtle} color="textMuted" />
      <Column isFlexible aria-hidden>
        <Slider
          minimumValue={MIN_SPEED}
          maximumValue={MAX_SPEED}
          step={SPEED_STEP}
          value={speed}
          tapToSeek
          onValueChange={(value) => onChange(normalizeSpeed(value))}
          minimumTrackTintColor={colors.text}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.text}
          style={{ height: TOUCH_TARGET_SIZE }}
        />
      </Column>
      <Text
        variant="captionStrong"
        aria-hidden
        style={{ fontVariant: ['tabular-nums'], writingDirection: 'ltr' }}
      >
        {speedText}
      </Text>
    </Row>
  );
}
