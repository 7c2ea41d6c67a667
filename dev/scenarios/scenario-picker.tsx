import type { ReactNode } from 'react';
import { FlatList, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from '../../src/ui/theme';
import { describeScenario, SCENARIOS } from './all-scenarios';

const PLAIN_APP_NAME = 'No scenario';

interface ScenarioPickerProps {
  readonly isOpen: boolean;
  readonly onOpenChange: (isOpen: boolean) => void;
  readonly onSelect: (name: string) => void;
}

/** The list of scenarios. Expo Go opens it with a handle, and a browser with "?scenario=". */
export function ScenarioPicker({ isOpen, onOpenChange, onSelect }: ScenarioPickerProps): ReactNode {
  const { colors } = useTheme();
  const closePicker = (): void => onOpenChange(false);

  if (!isOpen) {
    return (
      Platform.OS !== 'web' && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Scenarios"
          onPress={() => onOpenChange(true)}
          style={styles.handleTarget}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        </Pressable>
      )
    );
  }
  return (
    <Modal transparent aria-label="Scenarios" onRequestClose={closePicker}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Close"
        onPress={closePicker}
        style={styles.backdrop}
      />
      <FlatList
        data={[PLAIN_APP_NAME, ...Object.keys(SCENARIOS)]}
        renderItem={({ item: name }) => (
          <ScenarioRow
            name={name}
            onPress={() => {
              closePicker();
              onSelect(name);
            }}
          />
        )}
        style={{ flex: 1, backgroundColor: colors.surface }}
        contentContainerStyle={styles.list}
      />
    </Modal>
  );
}

function ScenarioRow({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const tapLabels = name in SCENARIOS ? describeScenario({ name }).tapLabels : [];
  return (
    <Pressable accessibilityRole="button" onPress={onPress} style={styles.row}>
      <Text style={{ fontSize: 17, color: colors.text }}>{name}</Text>
      {tapLabels.length > 0 && (
        <Text style={{ color: colors.textMuted }}>Then tap: {tapLabels.join(' → ')}</Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The target stays within the screen's padding, so that it covers no control.
  handleTarget: { position: 'absolute', top: '45%', right: 0, padding: 6, paddingVertical: 12 },
  handle: { width: 4, height: TOUCH_TARGET_SIZE, borderRadius: RADIUS.round, opacity: 0.5 },
  backdrop: { height: 120, backgroundColor: '#0008' },
  list: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: TOUCH_TARGET_SIZE },
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
});
