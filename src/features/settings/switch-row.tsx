import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { ListRow } from '../../ui/list-row';
import { Column, Row } from '../../ui/stack';
import { LIGHT_COLORS, SPACING, useTheme } from '../../ui/theme';

interface SwitchRowProps extends ComponentProps<typeof ListRow> {
  readonly isOn: boolean;
  /** Defaults to title. */
  readonly accessibilityLabel?: string;
  /** Resolves once isOn holds the outcome. Never rejects. */
  readonly onChange: (isOn: boolean) => Promise<void>;
}

/** A row with the platform's switch. The row's text extends the switch's touch target. */
export function SwitchRow({
  isOn,
  accessibilityLabel,
  onChange,
  children,
  ...row
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { Switch } = useServices();
  const { isLargeText } = useLayoutMetrics();
  // Beside two controls, large text would break within a word.
  const isStacked = isLargeText && Boolean(children);
  const Container = isStacked ? Column : Row;

  // The native switch snaps back unless its value follows at once, ahead of the write.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const value = pendingValue ?? isOn;
  const changeValue = (nextValue: boolean): void => {
    setPendingValue(nextValue);
    void onChange(nextValue).then(() => setPendingValue(null));
  };

  return (
    <Container gap={isStacked ? undefined : 'md'}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => changeValue(!value)}
        style={!isStacked && styles.text}
      >
        <ListRow {...row} />
      </Pressable>
      <Row
        gap="md"
        style={isStacked ? styles.stackedControls : Boolean(children) && styles.controls}
      >
        {children}
        <Switch
          accessibilityLabel={accessibilityLabel ?? row.title}
          value={value}
          onValueChange={changeValue}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: LIGHT_COLORS.sideA }}
          thumbColor={LIGHT_COLORS.surface}
          ios_backgroundColor={colors.outline}
          // On iOS, the Switch's default alignSelf is flex-start.
          style={styles.switch}
        />
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  controls: { paddingVertical: SPACING.sm },
  stackedControls: { justifyContent: 'space-between', paddingBottom: SPACING.md },
  switch: { alignSelf: 'center' },
});
