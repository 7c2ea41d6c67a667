import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from '../../src/ui/theme';
import type { FakeDialogs } from '../../test/fakes/fake-system-services';

/** Shows the open dialog of dialogs, because Alert does nothing in a browser. */
export function BrowserDialog({ dialogs }: { readonly dialogs: FakeDialogs }): ReactNode {
  const { colors } = useTheme();
  const dialog = useSyncExternalStore(dialogs.openDialog.subscribe, dialogs.openDialog.getValue);
  if (!dialog) return null;

  const actions = [
    { label: dialog.cancelLabel, isConfirmed: false, color: colors.text },
    { label: dialog.confirmLabel, isConfirmed: true, color: colors.danger },
  ];
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => dialog.respond(false)}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text style={[styles.title, { color: colors.text }]}>{dialog.title}</Text>
          <Text style={[styles.message, { color: colors.textMuted }]}>{dialog.message}</Text>
          <View style={styles.actions}>
            {actions.map(({ label, isConfirmed, color }) => (
              <Pressable
                key={label}
                accessibilityRole="button"
                accessibilityLabel={label}
                onPress={() => dialog.respond(isConfirmed)}
                style={[styles.action, { backgroundColor: colors.neutralTint }]}
              >
                <Text style={[styles.title, { color }]}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { width: 288, gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.button },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17 },
  message: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  action: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
