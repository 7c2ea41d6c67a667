import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutMetrics } from './layout-metrics';
import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  readonly accessibilityLabel: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMetrics();
  const Track = isLargeText ? Column : Row;
  const selectedStyle = { backgroundColor: colors.selection };
  return (
    <Track
      role="radiogroup"
      aria-label={accessibilityLabel}
      align="stretch"
      style={{ backgroundColor: colors.neutralTint, borderRadius: RADIUS.tile }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && { flex: 1 }]}
          >
            <Column style={[styles.thumb, isSelected && selectedStyle]}>
              <Text variant="captionStrong" color={isSelected ? 'text' : 'textMuted'} isCentered>
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Track>
  );
}

const styles = StyleSheet.create({
  segment: { padding: SPACING.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile - SPACING.xs,
  },
});
