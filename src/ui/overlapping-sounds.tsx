import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../content/catalog';
import { SIDES } from '../domain/border';
import { Row } from './stack';
import { Text } from './text';
import { RADIUS, SIDE_TONES, useTheme } from './theme';

/** The app's illustration: the two sounds of ship and sheep in overlapping circles. */
export function OverlappingSounds(): ReactNode {
  const { colors } = useTheme();
  const { sounds } = catalog.getBorder('kit-fleece');
  return (
    <Row aria-hidden isLeftToRight style={styles.row}>
      {SIDES.map((side) => (
        <View
          key={side}
          style={[styles.circle, { backgroundColor: colors[SIDE_TONES[side].tint] }]}
        >
          <Text variant="wordLarge" color={SIDE_TONES[side].color} maxScale={1}>
            {sounds[side].ipa.us}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  circle: {
    width: 96,
    height: 96,
    marginHorizontal: -7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
