import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import darkImage from '../../assets/splash-dark.png';
import lightImage from '../../assets/splash.png';
import { useTheme } from '../../src/ui/theme';

// The imageWidth of the expo-splash-screen plugin in app.json.
const IMAGE_SIZE = 200;

/** Draws the native splash screen, which neither Expo Go nor a browser shows. */
export function SplashPreview(): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.splash, { backgroundColor: colors.background }]}>
      <Image
        accessibilityIgnoresInvertColors
        source={isDark ? darkImage : lightImage}
        style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
