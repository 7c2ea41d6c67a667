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

const SERIF_TITLE_VARIANTS = { regular: 'word', compact: 'wordSmall' } as const;
// Charis SIL has only Latin and Cyrillic letters.
const SYSTEM_TITLE_VARIANTS = { regular: 'title', compact: 'subtitle' } as const;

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
  const { isLargeText, isShortWindow } = useLayoutMetrics();
  const titleVariants = needsSystemFont(locale) ? SYSTEM_TITLE_VARIANTS : SERIF_TITLE_VARIANTS;
  const badgeSize = isShortWindow ? 40 : 52;
  return (
    <Touchable
      accessibilityLabel={`${overline}: ${title} ${subtitle}`}
      onPress={onPress}
      style={[
        styles.card,
        isShortWindow && styles.compactCard,
        { backgroundColor: colors.inverse },
      ]}
    >
      <Column isFlexible align="flex-start" style={!isShortWindow && styles.text}>
        <Text variant="caption" color="onInverseMuted">
          {overline}
        </Text>
        <Text
          variant={isShortWindow ? titleVariants.compact : titleVariants.regular}
          color="onInverse"
        >
          {title}
        </Text>
        <Text variant="caption" color="onInverseMuted">
          {subtitle}
        </Text>
      </Column>
      {!isLargeText && (
        <View
          style={[
            styles.playBadge,
            { width: badgeSize, height: badgeSize, backgroundColor: colors.onInverse },
          ]}
        >
          <Icon glyph={Play} size={badgeSize * 0.42} />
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
  compactCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { gap: 2 },
  playBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
