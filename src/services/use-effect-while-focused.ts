import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Runs a memoized effect while the screen has focus. expo-router's useFocusEffect does the same,
 * but renders its caller a second time on mount, which doubles the cost of opening a screen.
 */
export function useEffectWhileFocused(effect: () => (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    let run: { cleanUp: (() => void) | undefined } | null = null;
    const startEffect = (): void => {
      run ??= { cleanUp: effect() };
    };
    const stopEffect = (): void => {
      run?.cleanUp?.();
      run = null;
    };

    if (navigation.isFocused()) startEffect();
    const removeFocusListener = navigation.addListener('focus', startEffect);
    const removeBlurListener = navigation.addListener('blur', stopEffect);
    return () => {
      removeFocusListener();
      removeBlurListener();
      stopEffect();
    };
  }, [navigation, effect]);
}
