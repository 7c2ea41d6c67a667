import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { LIGHT_COLORS, useTheme } from '../../ui/theme';

interface SwitchRowProps extends ComponentProps<typeof ListRow> {
  readonly isOn: boolean;
  /** Defaults to title. */
  readonly accessibilityLabel?: string;
  readonly onChange: (isOn: boolean) => void;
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
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={{ flex: 1 }}
      >
        <ListRow {...row} />
      </Pressable>
      {children}
      <Switch
        accessibilityLabel={accessibilityLabel ?? row.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: LIGHT_COLORS.sideA }}
        thumbColor={LIGHT_COLORS.surface}
        ios_backgroundColor={colors.outline}
      />
    </Row>
  );
}
