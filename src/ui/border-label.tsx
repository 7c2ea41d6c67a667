import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Border } from '../domain/border';
import { formatKeywords } from '../i18n/labels';
import { Column, Row } from './stack';
import { Text } from './text';
import { SPACING } from './theme';

interface BorderLabelProps {
  readonly border: Border;
  /** Puts the keywords beside the symbols instead of below them. */
  readonly isInline?: boolean;
}

/** Both IPA symbols with their keywords. The parent provides the label for a screen reader. */
export function BorderLabel({ border, isInline = false }: BorderLabelProps): ReactNode {
  const Container = isInline ? Row : Column;
  return (
    <Container align={isInline ? 'center' : 'flex-start'} style={styles.label}>
      <Row gap="sm" isLeftToRight>
        <Text variant="wordSmall" color="sideA">
          {border.sounds.A.ipa.us}
        </Text>
        <Text variant="wordSmall">·</Text>
        <Text variant="wordSmall" color="sideB">
          {border.sounds.B.ipa.us}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {formatKeywords(border)}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, columnGap: SPACING.md } });
