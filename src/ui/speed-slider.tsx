import Slider from '@react-native-community/slider';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';

import { MAX_SPEED, MIN_SPEED, normalizeSpeed, SPEED_STEP } from '../domain/settings';
import { useFormatters } from '../i18n/formatters';
import { Icon } from './icon';
import { Row } from './stack';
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
  return (
    <Row gap="md" isLeftToRight>
      <Icon glyph={Turtle} color="textMuted" />
      <Slider
        accessibilityLabel={accessibilityLabel}
        aria-valuemin={MIN_SPEED * 100}
        aria-valuemax={MAX_SPEED * 100}
        aria-valuenow={Math.round(speed * 100)}
        aria-valuetext={speedText}
        minimumValue={MIN_SPEED}
        maximumValue={MAX_SPEED}
        step={SPEED_STEP}
        value={speed}
        tapToSeek
        onValueChange={(value) => onChange(normalizeSpeed(value))}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        style={{ flex: 1, height: TOUCH_TARGET_SIZE }}
      />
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
