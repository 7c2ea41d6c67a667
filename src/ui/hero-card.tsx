import { useLingui } from '@lingui/react';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { needsSystemFont } from '../i18n/supported-locales';
import { Icon } from './icon';
import { useLayoutMetrics } from './layout-metrics';
import { Column } from './stack';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface HeroCardProps {
  readonly overline: string;
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

/** The filled card that starts the screen's main action. */
export function HeroCard({ overline, title, subtitle, onPress }: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useLingui().i18n;
  const { isLargeText } = useLayoutMetrics();
  return (
    <Touchable
      accessibilityLabel={`${overline}: ${title} ${subtitle}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.inverse }]}
    >
      <Column isFlexible align="flex-start" style={styles.text}>
        <Text variant="caption" color="onInverseMuted">
          {overline}
        </Text>
        <Text variant={needsSystemFont(locale) ? 'title' : 'word'} color="onInverse">
          {title}
        </Text>
        <Text variant="caption" color="onInverseMuted">
          {subtitle}
        </Text>
      </Column>
      {!isLargeText && (
        <View style={[styles.playBadge, { backgroundColor: colors.onInverse }]}>
          <Icon glyph={Play} size={22} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { gap: 2 },
  playBadge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
