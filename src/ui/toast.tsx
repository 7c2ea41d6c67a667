import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';

import { useServices } from '../services/services-context';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, isVisible }) =>
    text1 ? <ToastBody text={text1} isVisible={isVisible} /> : null,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="notice" topOffset={insets.top + SPACING.sm} />;
}

/** Returns a function that shows a brief notice and has a screen reader say it. */
export function useShowToast(): (text: string) => void {
  const { accessibilitySettings } = useServices();
  return useCallback(
    (text) => {
      Toast.show({ type: 'notice', text1: text, visibilityTime: 3000 });
      void accessibilitySettings.announce(text);
    },
    [accessibilitySettings],
  );
}

function ToastBody({ text, isVisible }: { text: string; isVisible: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: colors.inverse }]}>
      <Text variant="label" color="onInverse" isCentered maxScale={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
